export { NetWorthCard } from './NetWorthCard';
export { NetWorthScreen } from './NetWorthScreen';
export { useMonthlySnapshot } from './useMonthlySnapshot';

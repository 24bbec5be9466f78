export { LoanDetailScreen } from './LoanDetailScreen';
export { LoanFormScreen } from './LoanFormScreen';
export { LoanScheduleScreen } from './LoanScheduleScreen';
export { LoansScreen } from './LoansScreen';

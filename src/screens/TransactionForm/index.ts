export { TransactionFormScreen } from './TransactionFormScreen';
export { useReceiptMaintenance } from './useReceiptMaintenance';

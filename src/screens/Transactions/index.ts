export { TransactionSearchScreen } from './TransactionSearchScreen';
export { TransactionsScreen } from './TransactionsScreen';

import { TransactionBrowser } from './components/TransactionBrowser';

export function TransactionsScreen() {
  return <TransactionBrowser navigationButton="menu" />;
}

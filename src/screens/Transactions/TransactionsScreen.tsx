import { useLedger } from '../../components/hooks/useLedger';
import { TransactionBrowser } from './components/TransactionBrowser';

export function TransactionsScreen() {
  const { decimalCount } = useLedger().currency;
  // The screen stays mounted in the drawer, and an amount filter holds minor units.
  return <TransactionBrowser key={decimalCount} navigationButton="menu" />;
}

import type { RootScreenProps } from '../../navigation/routes';

export function TransactionFormScreen(_props: RootScreenProps<'TransactionForm'>) {
  return null;
}

import type { RootScreenProps } from '../../navigation/routes';

export function TransactionSearchScreen(_props: RootScreenProps<'TransactionSearch'>) {
  return null;
}

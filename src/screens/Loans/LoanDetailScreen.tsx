import type { RootScreenProps } from '../../navigation/routes';

export function LoanDetailScreen(_props: RootScreenProps<'LoanDetail'>) {
  return null;
}

import type { RootScreenProps } from '../../navigation/routes';

export function LoanFormScreen(_props: RootScreenProps<'LoanForm'>) {
  return null;
}

import type { RootScreenProps } from '../../navigation/routes';

export function BudgetFormScreen(_props: RootScreenProps<'BudgetForm'>) {
  return null;
}

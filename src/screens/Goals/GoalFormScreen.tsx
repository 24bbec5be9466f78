import type { RootScreenProps } from '../../navigation/routes';

export function GoalFormScreen(_props: RootScreenProps<'GoalForm'>) {
  return null;
}

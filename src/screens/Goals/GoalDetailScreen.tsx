import type { RootScreenProps } from '../../navigation/routes';

export function GoalDetailScreen(_props: RootScreenProps<'GoalDetail'>) {
  return null;
}

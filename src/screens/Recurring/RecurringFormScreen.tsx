import type { RootScreenProps } from '../../navigation/routes';

export function RecurringFormScreen(_props: RootScreenProps<'RecurringForm'>) {
  return null;
}

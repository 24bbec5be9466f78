import type { RootScreenProps } from '../../navigation/routes';

export function LoanScheduleScreen(_props: RootScreenProps<'LoanSchedule'>) {
  return null;
}

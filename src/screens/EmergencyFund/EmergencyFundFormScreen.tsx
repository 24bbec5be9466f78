import type { RootScreenProps } from '../../navigation/routes';

export function EmergencyFundFormScreen(_props: RootScreenProps<'EmergencyFundForm'>) {
  return null;
}

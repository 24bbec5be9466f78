import type { RootScreenProps } from '../../navigation/routes';

export function PinSetupScreen(_props: RootScreenProps<'PinSetup'>) {
  return null;
}

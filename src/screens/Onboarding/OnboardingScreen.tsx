import type { RootScreenProps } from '../../navigation/routes';

export function OnboardingScreen(_props: RootScreenProps<'Onboarding'>) {
  return null;
}

export function LockOnboardingStep(_props: { onContinue: () => void }) {
  return null;
}

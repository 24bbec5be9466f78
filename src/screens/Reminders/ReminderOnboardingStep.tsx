export function ReminderOnboardingStep(_props: { onContinue: () => void }) {
  return null;
}

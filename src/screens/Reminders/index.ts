export { ReminderBanner } from './ReminderBanner';
export { ReminderOnboardingStep } from './ReminderOnboardingStep';
export { ReminderSettingsRow } from './ReminderSettingsRow';
export { useReminderSync } from './hooks/useReminderSync';

export { LockGate } from './LockGate';
export { LockOnboardingStep } from './LockOnboardingStep';
export { LockSettingsSection } from './LockSettingsSection';
export { PinSetupScreen } from './PinSetupScreen';

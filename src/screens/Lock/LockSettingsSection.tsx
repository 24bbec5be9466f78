export function LockSettingsSection() {
  return null;
}

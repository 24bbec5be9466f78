export function RecoveryScreen(_props: { error: unknown }) {
  return null;
}

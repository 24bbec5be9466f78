export function RestoreFromFileButton() {
  return null;
}

export function HomeDuesSection() {
  return null;
}

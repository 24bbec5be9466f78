export function HomeGoalsSection() {
  return null;
}

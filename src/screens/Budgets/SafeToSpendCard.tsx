export function SafeToSpendCard() {
  return null;
}

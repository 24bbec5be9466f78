export function HomeBudgetCard() {
  return null;
}

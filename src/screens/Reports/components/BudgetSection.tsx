export function BudgetSection(_props: { report: unknown }) {
  return null;
}

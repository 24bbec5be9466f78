export function useMonthlySnapshot(): void {}

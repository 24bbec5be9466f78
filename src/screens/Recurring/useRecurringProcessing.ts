export function useRecurringProcessing(): void {}

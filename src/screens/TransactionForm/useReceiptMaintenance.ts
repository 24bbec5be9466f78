export function useReceiptMaintenance(): void {}

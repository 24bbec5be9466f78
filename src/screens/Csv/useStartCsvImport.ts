export function useStartCsvImport(): () => void {
  return () => undefined;
}

export function CsvSection() {
  return null;
}

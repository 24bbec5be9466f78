export { CsvImportScreen } from './CsvImportScreen';
export { CsvSection } from './CsvSection';
export { useCsvExport } from './hooks/useCsvExport';
export { useStartCsvImport } from './hooks/useStartCsvImport';

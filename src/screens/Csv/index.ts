export { CsvImportScreen } from './CsvImportScreen';
export { CsvSection } from './CsvSection';
export { useCsvExport } from './useCsvExport';
export { useStartCsvImport } from './useStartCsvImport';

import type { RootScreenProps } from '../../navigation/routes';

export function CsvImportScreen(_props: RootScreenProps<'CsvImport'>) {
  return null;
}

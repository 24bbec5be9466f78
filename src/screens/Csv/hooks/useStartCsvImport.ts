import { useNavigation } from '@react-navigation/native';

import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useServiceContext } from '../../../store/hooks';

/** Returns a function that lets the user pick a file, and opens the import screen with it. */
export function useStartCsvImport(): () => void {
  const navigation = useNavigation();
  const { documentPicker } = useServiceContext();
  const runAction = useWriteAction();
  return () =>
    void runAction(async () => {
      const pickedDocument = await documentPicker.pickDocument();
      if (pickedDocument) navigation.navigate('CsvImport', { document: pickedDocument });
    });
}

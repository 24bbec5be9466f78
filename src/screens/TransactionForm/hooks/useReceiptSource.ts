import { getReceiptUri } from '../../../services/storagePaths';
import { useServiceContext } from '../../../store/hooks';

/** The `Image` source of a stored receipt. */
export function useReceiptSource(fileName: string): { uri: string } {
  const { fileStorage } = useServiceContext();
  return fileStorage.getImageSource(getReceiptUri(fileStorage, fileName));
}

import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker } from '../../receipts/receiptAdapters';

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

// The system photo picker needs no permission request.
export const expoImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return assets?.map((asset) => asset.uri) ?? [];
    } catch (error) {
      if (isPermissionError(error)) return 'denied';
      throw error;
    }
  },
  async takePendingImages() {
    const result = await getPendingResultAsync();
    const assets = result !== null && 'assets' in result ? result.assets : null;
    return assets?.map((asset) => asset.uri) ?? [];
  },
};

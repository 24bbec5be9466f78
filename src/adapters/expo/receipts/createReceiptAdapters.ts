import { Camera } from 'expo-camera';

import type { ReceiptAdapters } from '../../receipts/receiptAdapters';
import { expoImageEncoder } from './expoImageEncoder';
import { expoImagePicker } from './expoImagePicker';
import { NativeCameraView } from './NativeCameraView';

export function createReceiptAdapters(): ReceiptAdapters {
  return {
    imagePicker: expoImagePicker,
    imageEncoder: expoImageEncoder,
    cameraPermission: {
      request: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    },
    CameraView: NativeCameraView,
  };
}

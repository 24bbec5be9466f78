import type { ComponentType, Ref } from 'react';

/** Every URI is a temporary copy, which the caller deletes. */
export interface ImagePicker {
  /** Empty when the user cancels. `maxCount` must be positive. */
  pickImages(maxCount: number): Promise<string[] | 'denied'>;
  /** The result of a pick during which Android destroyed the activity. It is returned once. */
  takePendingImages(): Promise<string[]>;
}

export interface ImageEncoder {
  /** Writes a temporary JPEG whose long side is at most `maxSideLength` px, and returns its URI. */
  encodeJpeg(sourceUri: string, maxSideLength: number): Promise<string>;
}

export interface CameraHandle {
  /** Resolves with the URI of a temporary file, which the caller deletes. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface ReceiptAdapters {
  imagePicker: ImagePicker;
  imageEncoder: ImageEncoder;
  /** `request` resolves with whether the camera may be used. */
  cameraPermission: { request(): Promise<boolean> };
  /** A live preview that fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
}

import { createElement, useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { FileStorage } from '../../src/adapters/fileStorage';
import type { CameraViewProps, ReceiptAdapters } from '../../src/adapters/receipts/receiptAdapters';
import { pickBrowserFiles } from './browserFileExchange';
import { createBlob } from './browserFileStorage';
import { previewOptions } from './previewOptions';
import { drawSampleReceipt } from './sampleReceipt';

/** The gallery is a file chooser, and the camera points at a drawn receipt. */
export function createBrowserReceiptAdapters(fileStorage: FileStorage): ReceiptAdapters {
  let photoCount = 0;

  async function writeJpeg(image: ImageBitmap | HTMLCanvasElement, scale = 1): Promise<string> {
    const canvas = new OffscreenCanvas(
      Math.max(1, Math.round(image.width * scale)),
      Math.max(1, Math.round(image.height * scale)),
    );
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    const uri = fileStorage.getUri('cache', `images/${crypto.randomUUID()}.jpg`);
    await fileStorage.writeFile(uri, new Uint8Array(await blob.arrayBuffer()));
    return uri;
  }

  function CameraView({ ref, onReady }: CameraViewProps) {
    const [canvas] = useState(() => drawSampleReceipt(photoCount));
    useEffect(onReady, [onReady]);
    useImperativeHandle(ref, () => ({
      takePhoto() {
        photoCount += 1;
        return writeJpeg(canvas);
      },
    }));
    const source = { uri: canvas.toDataURL() };
    return createElement(Image, { source, style: StyleSheet.absoluteFill });
  }

  return {
    imagePicker: {
      async pickImages(maxCount) {
        if (previewOptions.isSimulated('gallery-denied')) return 'denied';
        const attributes = { accept: 'image/*', multiple: maxCount > 1 };
        return (await pickBrowserFiles(fileStorage, attributes)).map((file) => file.uri);
      },
      takePendingImages: async () => [],
    },
    imageEncoder: {
      async encodeJpeg(sourceUri, maxSideLength) {
        const image = await createImageBitmap(createBlob(await fileStorage.readBytes(sourceUri)));
        return writeJpeg(image, Math.min(1, maxSideLength / Math.max(image.width, image.height)));
      },
    },
    cameraPermission: { request: async () => !previewOptions.isSimulated('camera-denied') },
    CameraView,
  };
}

import { createElement, useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { FileStorage } from '../../src/adapters/fileStorage';
import type { CameraViewProps, ReceiptAdapters } from '../../src/adapters/receipts/receiptAdapters';
import { createBlob } from './browserFileStorage';
import { previewOptions } from './previewOptions';
import { drawSampleReceipt } from './sampleReceipt';

function chooseImageFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** The gallery is a file chooser, and the camera points at a drawn receipt. */
export function createBrowserReceiptAdapters(fileStorage: FileStorage): ReceiptAdapters {
  let temporaryFileCount = 0;
  let photoCount = 0;

  async function writeTemporaryFile(blob: Blob): Promise<string> {
    temporaryFileCount += 1;
    const uri = fileStorage.getUri('cache', `images/${temporaryFileCount}`);
    await fileStorage.writeFile(uri, new Uint8Array(await blob.arrayBuffer()));
    return uri;
  }

  async function writeJpeg(image: ImageBitmap | HTMLCanvasElement, scale = 1): Promise<string> {
    const canvas = new OffscreenCanvas(
      Math.max(1, Math.round(image.width * scale)),
      Math.max(1, Math.round(image.height * scale)),
    );
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return writeTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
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
        return Promise.all((await chooseImageFiles(maxCount > 1)).map(writeTemporaryFile));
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

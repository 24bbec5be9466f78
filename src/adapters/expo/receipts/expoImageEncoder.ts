import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '../../receipts/receiptAdapters';

const JPEG_QUALITY = 0.8;

export const expoImageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, maxSideLength) {
    const context = ImageManipulator.manipulate(sourceUri);
    // A decoded photo holds tens of megabytes of native memory until it is released.
    const sharedObjects: { release(): void }[] = [context];
    try {
      // Measured after decoding, which applies the EXIF orientation.
      let image = await context.renderAsync();
      sharedObjects.push(image);
      if (Math.max(image.width, image.height) > maxSideLength) {
        const isLandscape = image.width > image.height;
        context.resize(isLandscape ? { width: maxSideLength } : { height: maxSideLength });
        image = await context.renderAsync();
        sharedObjects.push(image);
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      sharedObjects.forEach((sharedObject) => sharedObject.release());
    }
  },
};

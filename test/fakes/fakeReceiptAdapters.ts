import { useEffect, useImperativeHandle } from 'react';

export const UNREADABLE_IMAGE = 'not an image';

/** An "image" is a text file. Its encoded form is `jpeg(<maxSideLength>) of <text>`. */
export function createFakeReceiptAdapters(fileStorage) {
  let temporaryFileCount = 0;

  async function writeTemporaryFile(content) {
    temporaryFileCount += 1;
    const uri = fileStorage.getUri('cache', `images/${temporaryFileCount}.heic`);
    await fileStorage.writeFile(uri, content);
    return uri;
  }

  const imagePicker = {
    /** The contents that the user picks next, or 'denied'. Like some galleries, it has no limit. */
    nextImages: [],
    pendingImages: [],
    pickImages: async () =>
      imagePicker.nextImages === 'denied'
        ? 'denied'
        : Promise.all(imagePicker.nextImages.splice(0).map(writeTemporaryFile)),
    takePendingImages: () =>
      Promise.all(imagePicker.pendingImages.splice(0).map(writeTemporaryFile)),
  };

  const imageEncoder = {
    async encodeJpeg(sourceUri, maxSideLength) {
      const content = new TextDecoder().decode(await fileStorage.readBytes(sourceUri));
      if (content === UNREADABLE_IMAGE) throw new Error(`sourceUri ${sourceUri} cannot be decoded`);
      return writeTemporaryFile(`jpeg(${maxSideLength}) of ${content}`);
    },
  };

  const cameraPermission = { isGranted: true, request: async () => cameraPermission.isGranted };

  function CameraView({ ref, onReady }) {
    useEffect(onReady, [onReady]);
    useImperativeHandle(ref, () => ({ takePhoto: () => writeTemporaryFile('camera photo') }));
    return null;
  }

  return { imagePicker, imageEncoder, cameraPermission, CameraView };
}

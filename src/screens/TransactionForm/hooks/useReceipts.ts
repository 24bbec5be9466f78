import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { LIMITS } from '../../../domain/limits';
import type { Transaction } from '../../../domain/transaction';
import {
  deleteTemporaryImage,
  deleteUnusedReceipts,
  importReceipt,
  retainReceiptFiles,
} from '../../../services/receiptService';
import { useServiceContext } from '../../../store/hooks';

export type ReceiptNoticeName =
  'cameraDenied' | 'galleryDenied' | 'cameraFailed' | 'failed' | 'recovered';

export interface Receipts {
  fileNames: string[];
  isDirty: boolean;
  isImporting: boolean;
  noticeName: ReceiptNoticeName | null;
  setNoticeName: (noticeName: ReceiptNoticeName | null) => void;
  /** Takes ownership of the temporary files at `uris`. Those past the limit are dropped. */
  addImages: (uris: string[]) => void;
  removeFile: (fileName: string) => void;
  /** Resolves once every started import has finished, so that a save leaves out no photo. */
  waitForFileNames: () => Promise<string[]>;
}

/** The receipts of an open form. Files that it imported but did not save are deleted on unmount. */
export function useReceipts(source: Transaction | null): Receipts {
  const context = useServiceContext();
  const isBlankForm = source === null;
  const initialNames = source?.receiptPaths ?? [];
  const [fileNames, setFileNames] = useState(initialNames);
  const [pendingImportCount, setPendingImportCount] = useState(0);
  const [noticeName, setNoticeName] = useState<ReceiptNoticeName | null>(null);
  const latestNamesRef = useRef(fileNames);
  const importedNamesRef = useRef<string[]>([]);
  const importQueueRef = useRef(Promise.resolve());

  function updateFileNames(names: string[]) {
    latestNamesRef.current = names;
    setFileNames(names);
  }

  async function importImage(uri: string) {
    if (latestNamesRef.current.length >= LIMITS.maxReceiptCount) {
      return deleteTemporaryImage(context.fileStorage, uri);
    }
    const fileName = await importReceipt(context, uri);
    importedNamesRef.current.push(fileName);
    updateFileNames([...latestNamesRef.current, fileName]);
  }

  function addImages(uris: string[]) {
    setPendingImportCount((count) => count + uris.length);
    for (const uri of uris) {
      importQueueRef.current = importQueueRef.current
        .then(() => importImage(uri))
        .catch(() => setNoticeName('failed'))
        .finally(() => setPendingImportCount((count) => count - 1));
    }
  }

  async function waitForFileNames() {
    await importQueueRef.current;
    return latestNamesRef.current;
  }

  const attachRecoveredImages = useEffectEvent((uris: string[]) => {
    if (uris.length === 0) return;
    setNoticeName('recovered');
    addImages(uris);
  });

  useEffect(() => retainReceiptFiles(fileNames), [fileNames]);
  useEffect(() => {
    const reportError = (error: unknown) => context.crashReporter.captureError(error);
    const importedNames = importedNamesRef.current;
    if (isBlankForm)
      context.imagePicker
        .takePendingImages()
        .then((uris) => attachRecoveredImages(uris), reportError);
    return () => {
      importQueueRef.current
        .then(() => deleteUnusedReceipts(context, importedNames))
        .catch(reportError);
    };
  }, [context, isBlankForm]);

  return {
    fileNames,
    isDirty: pendingImportCount > 0 || fileNames.join() !== initialNames.join(),
    isImporting: pendingImportCount > 0,
    noticeName,
    setNoticeName,
    addImages,
    removeFile: (fileName) => updateFileNames(fileNames.filter((name) => name !== fileName)),
    waitForFileNames,
  };
}

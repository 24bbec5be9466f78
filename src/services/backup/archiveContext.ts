import type { FileStorage } from '../../adapters/fileStorage';
import type { RecordContext, ServiceContext } from '../serviceContext';
import { getExportUri } from '../storagePaths';

/** The dependencies of creating and restoring an archive. */
export type ArchiveContext = RecordContext & Pick<ServiceContext, 'fileStorage' | 'zipArchiver'>;

/** Each purpose has one directory, so that its next use deletes what an interrupted one left. */
export type WorkPurpose = 'upload' | 'download' | 'share' | 'restore';

export function getWorkUri(fileStorage: FileStorage, purpose: WorkPurpose, fileName?: string) {
  const directoryName = `backup-${purpose}`;
  return getExportUri(fileStorage, fileName ? `${directoryName}/${fileName}` : directoryName);
}

/** For clean-up, whose failure must neither hide the real result nor replace the real error. */
export async function discardEntry(fileStorage: FileStorage, uri: string): Promise<void> {
  await fileStorage.deleteEntry(uri).catch(() => undefined);
}

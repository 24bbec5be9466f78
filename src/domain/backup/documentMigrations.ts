import { AppError } from '../appError';

export type DocumentMigration = (document: Record<string, unknown>) => Record<string, unknown>;

/** Entry n converts a document of `schemaVersion` n + 1 to the next version. Append only. */
const DOCUMENT_MIGRATIONS: readonly DocumentMigration[] = [];

export const BACKUP_SCHEMA_VERSION = DOCUMENT_MIGRATIONS.length + 1;

export function assertSupportedVersion(
  schemaVersion: number,
  supportedVersion = BACKUP_SCHEMA_VERSION,
): void {
  if (schemaVersion > supportedVersion) {
    throw new AppError(
      'backup.errors.newerVersion',
      `schemaVersion ${schemaVersion} exceeds supported version ${supportedVersion}`,
    );
  }
}

export function migrateDocument(
  document: Record<string, unknown>,
  schemaVersion: number,
  migrations = DOCUMENT_MIGRATIONS,
): Record<string, unknown> & { schemaVersion: number } {
  const latestVersion = migrations.length + 1;
  assertSupportedVersion(schemaVersion, latestVersion);
  let migratedDocument = document;
  for (const migrate of migrations.slice(schemaVersion - 1)) {
    migratedDocument = migrate(migratedDocument);
  }
  return { ...migratedDocument, schemaVersion: latestVersion };
}

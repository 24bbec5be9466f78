import { translate } from '../../i18n/i18n';

const BYTES_PER_KILOBYTE = 1024;

export function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobyteCount < 1000
    ? translate('backup.size.kilobytes', { size: kilobyteCount })
    : translate('backup.size.megabytes', { size: (kilobyteCount / BYTES_PER_KILOBYTE).toFixed(1) });
}

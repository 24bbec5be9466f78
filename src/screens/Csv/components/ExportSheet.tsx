import { useState } from 'react';

import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { Icon, IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetBody } from '../../../components/overlays/SheetBody';
import { Text } from '../../../components/Text';
import { CSV_MIME_TYPE } from '../../../domain/csv/csvWriter';
import { useTranslate } from '../../../i18n/useTranslate';
import type { ExportedFile } from '../../../services/csvExportService';
import { useServiceContext } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { useFormatDateRange } from '../hooks/useFormatDateRange';
import { ProgressPanel } from './ProgressStep';

function PartList({ parts }: { parts: ExportedFile[] }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const { fileSharer } = useServiceContext();
  const formatDateRange = useFormatDateRange();
  const runAction = useWriteAction();
  // The share sheet does not report whether the user went on to share the file.
  const [openedUris, setOpenedUris] = useState<string[]>([]);

  async function sharePart(uri: string) {
    await fileSharer.shareFile(uri, CSV_MIME_TYPE);
    setOpenedUris([...openedUris, uri]);
  }

  return (
    <SheetBody>
      <Text color="textMuted" style={tw`px-1`}>
        {t('csv.export.partsMessage', { count: parts.length })}
      </Text>
      <ListCard>
        {parts.map((part, index) => (
          <ListRow
            key={part.uri}
            aria-label={t('csv.export.sharePart', { partNumber: index + 1 })}
            title={t('csv.export.part', { partNumber: index + 1, count: part.rowCount })}
            subtitle={formatDateRange(part)}
            isSubtitleMultiline
            leading={<IconTile name="document-text-outline" color={colors.accent} />}
            trailing={
              openedUris.includes(part.uri) ? (
                <Badge label={t('csv.export.opened')} tone="success" />
              ) : (
                <Icon name="share-outline" color="accent" />
              )
            }
            onPress={() => void runAction(() => sharePart(part.uri))}
          />
        ))}
      </ListCard>
    </SheetBody>
  );
}

interface ExportSheetProps {
  isVisible: boolean;
  progressRatio: number;
  /** Null while the export is running. */
  parts: ExportedFile[] | null;
  onClose: () => void;
}

export function ExportSheet({ progressRatio, parts, ...sheetProps }: ExportSheetProps) {
  const t = useTranslate();
  return (
    <Sheet title={t('csv.export.title')} {...sheetProps}>
      {parts ? (
        <PartList parts={parts} />
      ) : (
        <ProgressPanel label={t('csv.export.progress')} ratio={progressRatio} />
      )}
    </Sheet>
  );
}

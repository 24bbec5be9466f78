import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { useDates } from '../../../components/hooks/useDates';
import { Text } from '../../../components/Text';
import type { StoredSummary } from '../../../database/backupRepository';
import type { RecordSummary } from '../../../domain/backup/backupDocument';
import { toLocalDate, type Timestamp } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

// Beyond this scale, three columns break their words within a dialog's width.
const MAX_FONT_SCALE = 1.4;
const COUNT_ROWS = [
  { field: 'transactionCount', labelKey: 'backup.restore.transactions' },
  { field: 'receiptCount', labelKey: 'backup.restore.receipts' },
  { field: 'otherRecordCount', labelKey: 'backup.restore.otherRecords' },
] as const;

interface ComparisonRowProps {
  label: string;
  backupValue: string;
  phoneValue: string | null;
  isHeader?: boolean;
}

function ComparisonRow({ label, backupValue, phoneValue, isHeader }: ComparisonRowProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const description =
    phoneValue === null
      ? t('common.fieldValue', { label, value: backupValue })
      : t('backup.restore.comparison', { label, backupValue, phoneValue });
  const valueProps = {
    variant: isHeader ? 'micro' : 'caption',
    weight: 'semibold',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: tw`flex-4 text-right`,
  } as const;
  return (
    <View
      accessible
      aria-hidden={isHeader}
      aria-label={description}
      style={tw`flex-row items-center gap-1`}
    >
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw`flex-5`}
      >
        {label}
      </Text>
      <Text {...valueProps} color={isHeader ? 'accent' : 'text'}>
        {backupValue}
      </Text>
      {phoneValue !== null && (
        <Text {...valueProps} color="textMuted">
          {phoneValue}
        </Text>
      )}
    </View>
  );
}

interface RestoreComparisonProps {
  createdAt: Timestamp;
  backup: RecordSummary;
  /** Null when the phone's records cannot be read. */
  stored: StoredSummary | null;
}

export function RestoreComparison({ createdAt, backup, stored }: RestoreComparisonProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatShortDate } = useDates();
  const formatCount = (count: number) => t('backup.restore.count', { count });
  const formatDate = (timestamp: Timestamp | null) =>
    timestamp === null ? '—' : formatShortDate(toLocalDate(new Date(timestamp)));

  return (
    <>
      <View style={tw`p-3 gap-2 rounded-button bg-surfaceRaised`}>
        {stored && (
          <ComparisonRow
            isHeader
            label=""
            backupValue={t('backup.restore.backupColumn')}
            phoneValue={t('backup.restore.phoneColumn')}
          />
        )}
        <ComparisonRow
          label={t('backup.restore.date')}
          backupValue={formatDate(createdAt)}
          phoneValue={stored && formatDate(stored.lastUpdatedAt)}
        />
        {COUNT_ROWS.map(({ field, labelKey }) => (
          <ComparisonRow
            key={field}
            label={t(labelKey)}
            backupValue={formatCount(backup[field])}
            phoneValue={stored && formatCount(stored[field])}
          />
        ))}
      </View>
      {stored && stored.newerTransactionCount > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('backup.restore.newer', { count: stored.newerTransactionCount })}
        />
      )}
    </>
  );
}

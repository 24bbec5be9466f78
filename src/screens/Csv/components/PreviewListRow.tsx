import { Amount } from '../../../components/Amount';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { CategoryTile } from '../../../components/records/CategoryTile';
import { Text } from '../../../components/Text';
import type { PreviewRow } from '../../../domain/csv/importPreview';
import type { InvalidRow } from '../../../domain/csv/rowValidation';
import { getSignedAmount } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { describeInvalidRow } from '../csvMessages';

export function PreviewListRow({ row }: { row: PreviewRow | InvalidRow }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { formatDate } = useDates();
  const { currency } = useLedger();
  const rowLabel = t('csv.rowNumber', { rowNumber: row.rowNumber });

  if ('reason' in row) {
    return (
      <ListRow
        title={rowLabel}
        subtitle={describeInvalidRow(t, row, currency)}
        isSubtitleMultiline
        leading={<IconTile name="alert-circle-outline" color={colors.danger} />}
      />
    );
  }
  return (
    <ListRow
      title={row.note.replace(/\s+/g, ' ') || row.category.name}
      subtitle={`${formatDate(row.date)} · ${row.category.name}`}
      leading={<CategoryTile category={row.category} />}
      trailing={
        <>
          <Amount amount={getSignedAmount(row)} isSigned />
          <Text variant="micro" color="textMuted">
            {rowLabel}
          </Text>
        </>
      }
    />
  );
}

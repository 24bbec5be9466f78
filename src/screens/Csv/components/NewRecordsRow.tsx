import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

const MAX_LISTED_NAME_COUNT = 20;
const RECORD_ICONS = {
  newCategories: 'pricetag-outline',
  newPaymentMethods: 'card-outline',
} as const;

interface NewRecordsRowProps {
  kind: keyof typeof RECORD_ICONS;
  records: readonly { name: string }[];
}

export function NewRecordsRow({ kind, records }: NewRecordsRowProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const listedRecords = records.slice(0, MAX_LISTED_NAME_COUNT);
  const names = listedRecords.map(({ name }) => name).join(', ');
  const unlistedCount = records.length - listedRecords.length;
  return (
    <ListRow
      title={t(`csv.preview.${kind}`, { count: records.length })}
      subtitle={
        unlistedCount > 0 ? t('csv.preview.moreNames', { names, count: unlistedCount }) : names
      }
      isSubtitleMultiline
      leading={<IconTile name={RECORD_ICONS[kind]} color={colors.accent} />}
    />
  );
}

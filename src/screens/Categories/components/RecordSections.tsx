import type { ReactNode } from 'react';

import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import type { NamedRecord } from '../../../domain/namedRecords';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import type { RecordEditor, RecordKind } from '../hooks/useRecordEditor';

export interface RecordListProps {
  usageCounts: Record<string, number>;
  editor: RecordEditor;
}

interface RecordSectionsProps<Item> extends RecordListProps {
  kind: RecordKind;
  records: readonly Item[];
  renderTile: (record: Item) => ReactNode;
}

/** The user's own records, or an invitation to add one, above the built-in records. */
export function RecordSections<Item extends NamedRecord>({
  kind,
  records,
  usageCounts,
  editor,
  renderTile,
}: RecordSectionsProps<Item>) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const ownRecords = records.filter((record) => !record.isBuiltIn);

  function renderRow(record: Item) {
    const count = usageCounts[record.id] ?? 0;
    const usage = count === 0 ? t('categories.unused') : t('common.transactionCount', { count });
    return (
      <ListRow
        key={record.id}
        aria-label={t('categories.rowLabel', { name: record.name, usage })}
        title={record.name}
        subtitle={usage}
        leading={renderTile(record)}
        hasChevron
        onPress={() => editor.openForm(record)}
      />
    );
  }

  return (
    <>
      <SectionLabel title={t('categories.ownSection')} />
      <ListCard>
        {ownRecords.map(renderRow)}
        {ownRecords.length === 0 && (
          <ListRow
            title={t('categories.addFirst')}
            titleColor="accent"
            subtitle={t(`categories.${kind}.invitation`)}
            isSubtitleMultiline
            leading={<IconTile name="add" color={colors.accent} />}
            onPress={() => editor.openForm(null)}
          />
        )}
      </ListCard>
      <SectionLabel title={t('categories.builtInSection')} />
      <ListCard>{records.filter((record) => record.isBuiltIn).map(renderRow)}</ListCard>
    </>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardSegment } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { PreviewRow } from '../../../domain/csv/importPreview';
import type { InvalidRow } from '../../../domain/csv/rowValidation';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import type { ImportSelection } from '../hooks/useImportSelection';
import { PreviewListRow } from './PreviewListRow';
import { RowTabs, type RowTab } from './RowTabs';

function getInitialTab({ newRows, duplicateRows }: ImportSelection): RowTab {
  if (newRows.length > 0) return 'valid';
  return duplicateRows.length > 0 ? 'duplicate' : 'invalid';
}

/** The file's rows in three tabs, below `children`. */
export function PreviewList(props: { selection: ImportSelection; children: ReactNode }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const [tab, setTab] = useState(() => getInitialTab(props.selection));
  const { newRows, invalidRows, duplicateRows } = props.selection;
  const rowsByTab = { valid: newRows, invalid: invalidRows, duplicate: duplicateRows };
  const rows: readonly (PreviewRow | InvalidRow)[] = rowsByTab[tab];

  return (
    <FlashList
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-4 pt-1 pb-4`}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-3`}>
          {props.children}
          <RowTabs rowsByTab={rowsByTab} selectedTab={tab} onSelect={setTab} />
          {tab === 'invalid' && rows.length > 0 && (
            <Text variant="caption" color="textMuted" style={tw`px-1`}>
              {t('csv.preview.invalidHint')}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        <Card style={tw`py-6`}>
          <Text color="textMuted" style={tw`text-center`}>
            {t(`csv.preview.emptyTabs.${tab}`)}
          </Text>
        </Card>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <PreviewListRow row={item} />
        </CardSegment>
      )}
    />
  );
}

import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { useBackPress } from '../../../components/hooks/useBackPress';
import { ListRow } from '../../../components/ListRow';
import { ScrollScreen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { assignColumnRole, findMissingRole } from '../../../domain/csv/columnRoles';
import { listSampleValues, type CsvTable } from '../../../domain/csv/csvTable';
import { shortenText } from '../../../domain/csv/rowValidation';
import { useTranslate } from '../../../i18n/useTranslate';
import type { PreviewRequest } from '../../../services/csvImportService';
import { useAppTheme } from '../../../theme/appTheme';
import { ColumnRoleSheet, ColumnRoleTile } from './ColumnRoleSheet';

const SAMPLE_COUNT = 3;
const MAX_TEXT_LENGTH = 60;

function useColumnLabels(table: CsvTable) {
  const t = useTranslate();
  return useMemo(
    () =>
      table.headers.map((header, index) => ({
        name:
          shortenText(header, MAX_TEXT_LENGTH) ||
          t('csv.columns.unnamed', { columnNumber: index + 1 }),
        sampleText:
          listSampleValues(table, index, SAMPLE_COUNT)
            .map((value) => shortenText(value, MAX_TEXT_LENGTH))
            .join(' · ') || t('csv.columns.noValues'),
      })),
    [t, table],
  );
}

function SampleValues({ text }: { text: string }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`-mt-1 px-3 py-2 rounded-tile bg-surfaceRaised`}>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

interface ColumnsStepProps {
  request: PreviewRequest;
  onSubmit: (request: PreviewRequest) => void;
  /** Absent when there is no earlier step to return to. */
  onCancel?: () => void;
}

export function ColumnsStep({ request, onSubmit, onCancel }: ColumnsStepProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const columnLabels = useColumnLabels(request.table);
  const [mapping, setMapping] = useState(request.mapping);
  const [isSignFlipped, setIsSignFlipped] = useState(request.answers.isSignFlipped);
  const [sheet, setSheet] = useState({ isVisible: false, columnIndex: 0 });
  const missingRole = findMissingRole(mapping);
  useBackPress(onCancel !== undefined && !sheet.isVisible, () => onCancel?.());

  return (
    <ScrollScreen
      title={t('csv.columns.title')}
      navigationButton={onCancel ? 'back' : 'close'}
      onNavigationPress={onCancel}
      footer={
        <>
          {missingRole && (
            <Text aria-live="polite" variant="caption" color="textMuted" style={tw`text-center`}>
              {t(`csv.columns.missing.${missingRole}`)}
            </Text>
          )}
          <Button
            label={t('common.continue')}
            isDisabled={missingRole !== null}
            // Other answers are dropped, because they may describe a column that is no longer used.
            onPress={() => onSubmit({ ...request, mapping, answers: { isSignFlipped } })}
          />
        </>
      }
    >
      <Text color="textMuted" style={tw`px-1`}>
        {t('csv.columns.introduction')}
      </Text>
      <SectionLabel title={t('csv.columns.listTitle')} />
      <ListCard>
        {columnLabels.map(({ name, sampleText }, columnIndex) => {
          const role = mapping[columnIndex] ?? null;
          const roleLabel = t(`csv.roles.${role ?? 'ignored'}.label`);
          return (
            <ListRow
              key={columnIndex}
              aria-label={t('common.fieldValue', { label: name, value: roleLabel })}
              accessibilityHint={sampleText}
              title={name}
              subtitle={roleLabel}
              subtitleColor={role === null ? 'textMuted' : 'accent'}
              leading={<ColumnRoleTile role={role} />}
              hasChevron
              footer={<SampleValues text={sampleText} />}
              onPress={() => setSheet({ isVisible: true, columnIndex })}
            />
          );
        })}
      </ListCard>
      {mapping.includes('amount') && (
        <ListCard>
          <SwitchRow
            label={t('csv.columns.flipSign')}
            description={t('csv.columns.flipSignDescription')}
            isOn={isSignFlipped ?? false}
            onChange={setIsSignFlipped}
          />
        </ListCard>
      )}
      <ColumnRoleSheet
        isVisible={sheet.isVisible}
        title={columnLabels[sheet.columnIndex]?.name ?? ''}
        selectedRole={mapping[sheet.columnIndex] ?? null}
        onSelect={(role) => setMapping(assignColumnRole(mapping, sheet.columnIndex, role))}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </ScrollScreen>
  );
}

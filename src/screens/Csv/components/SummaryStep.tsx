import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { useOpenDrawerScreen } from '../../../components/hooks/useOpenDrawerScreen';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { ScrollScreen } from '../../../components/Screen';
import { useTranslate } from '../../../i18n/useTranslate';
import type { ImportedIds } from '../../../services/csvImportService';
import { useUndoCsvImportMutation } from '../../../store/csvApi';
import { useAppTheme } from '../../../theme/appTheme';
import type { ImportSelection } from '../hooks/useImportSelection';
import { ImportTotalsCard } from './ImportTotalsCard';
import { NewRecordsRow } from './NewRecordsRow';
import { StepHeading } from './StepHeading';

function UndoImportButton({ importedIds }: { importedIds: ImportedIds }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useWriteAction();
  const [undoCsvImport, { isLoading }] = useUndoCsvImportMutation();

  async function confirmAndUndo() {
    const isConfirmed = await confirm({
      title: t('csv.summary.undoTitle'),
      message: t('csv.summary.undoMessage'),
      confirmLabel: t('common.undo'),
      icon: 'arrow-undo-outline',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await undoCsvImport(importedIds).unwrap();
    if (navigation.isFocused()) navigation.goBack();
    return { text: t('csv.summary.undone') };
  }

  return (
    <Button
      variant="text"
      isCompact
      label={t('csv.summary.undo')}
      isLoading={isLoading}
      onPress={() => void runAction(confirmAndUndo)}
    />
  );
}

interface SummaryStepProps {
  importedIds: ImportedIds;
  selection: ImportSelection;
  fileName: string;
}

export function SummaryStep({ importedIds, selection, fileName }: SummaryStepProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const openDrawerScreen = useOpenDrawerScreen();
  const { newCategories, newPaymentMethods } = selection.summary;
  const invalidCount = selection.invalidRows.length;
  const duplicateCount = selection.areDuplicatesIncluded ? 0 : selection.duplicateRows.length;
  const skippedTexts = [
    invalidCount > 0 && t('csv.summary.invalid', { count: invalidCount }),
    duplicateCount > 0 && t('csv.summary.duplicates', { count: duplicateCount }),
  ];

  return (
    <ScrollScreen
      title={t('csv.import.title')}
      navigationButton="close"
      footer={
        <>
          <Button
            label={t('csv.summary.viewTransactions')}
            onPress={() => openDrawerScreen('Transactions')}
          />
          <UndoImportButton importedIds={importedIds} />
        </>
      }
    >
      <StepHeading
        icon="checkmark-outline"
        color={colors.success}
        title={t('csv.summary.title', { count: importedIds.transactionIds.length })}
        message={skippedTexts.filter(Boolean).join(' · ') || t('csv.summary.nothingSkipped')}
      />
      <ImportTotalsCard fileName={fileName} summary={selection.summary} />
      {newCategories.length + newPaymentMethods.length > 0 && (
        <ListCard>
          {newCategories.length > 0 && (
            <NewRecordsRow kind="newCategories" records={newCategories} />
          )}
          {newPaymentMethods.length > 0 && (
            <NewRecordsRow kind="newPaymentMethods" records={newPaymentMethods} />
          )}
        </ListCard>
      )}
    </ScrollScreen>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useOpenDrawerScreen } from '../../../components/hooks/useOpenDrawerScreen';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetBody } from '../../../components/overlays/SheetBody';
import { Text } from '../../../components/Text';
import { getMonth } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import type { SafeToSpend } from '../../../services/budgetProgressService';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

const DUE_SOURCES = ['subscription', 'loan', 'recurring'] as const;

function FormulaLine(props: { label: string; isResult?: boolean; children: ReactNode }) {
  const { tw } = useAppTheme();
  return (
    <View accessible style={tw`flex-row flex-wrap items-center justify-end gap-x-3`}>
      <Text
        weight={props.isResult ? 'semibold' : 'regular'}
        color={props.isResult ? 'text' : 'textMuted'}
        style={tw`grow shrink`}
      >
        {props.label}
      </Text>
      {props.children}
    </View>
  );
}

function FormulaCard({ figures }: { figures: SafeToSpend }) {
  const t = useTranslate();
  return (
    <Card>
      <FormulaLine label={t('budgets.safeToSpend.budgetRemaining')}>
        <Amount amount={figures.budgetRemaining} />
      </FormulaLine>
      {DUE_SOURCES.map((source) => (
        <FormulaLine key={source} label={t(`budgets.safeToSpend.sources.${source}`)}>
          <Amount amount={-figures.dueAmounts[source]} />
        </FormulaLine>
      ))}
      <Divider />
      <FormulaLine label={t('budgets.safeToSpend.available')} isResult>
        <Amount amount={figures.budgetRemaining - figures.totalDueAmount} />
      </FormulaLine>
      <FormulaLine label={t('budgets.safeToSpend.remainingDays')}>
        <Text weight="semibold">
          {t('budgets.safeToSpend.dayDivisor', { count: figures.remainingDayCount })}
        </Text>
      </FormulaLine>
      <Divider />
      <FormulaLine label={t('budgets.safeToSpend.perDay')} isResult>
        <Amount amount={figures.dailyAmount} variant="title" color="accent" maxWidthRatio={0.5} />
      </FormulaLine>
    </Card>
  );
}

interface SafeToSpendSheetProps {
  figures: SafeToSpend;
  isVisible: boolean;
  onClose: () => void;
}

export function SafeToSpendSheet({ figures, isVisible, onClose }: SafeToSpendSheetProps) {
  const t = useTranslate();
  const month = useDates().formatMonth(getMonth(useToday()), 'name');
  const openDrawerScreen = useOpenDrawerScreen();

  function openBudget() {
    onClose();
    openDrawerScreen('Budgets');
  }

  return (
    <Sheet isVisible={isVisible} title={t('budgets.safeToSpend.title')} onClose={onClose}>
      <SheetBody
        footer={
          <Button
            variant="secondary"
            label={t('budgets.safeToSpend.openBudget')}
            onPress={openBudget}
          />
        }
      >
        <Text color="textMuted">{t('budgets.safeToSpend.explanation', { month })}</Text>
        <FormulaCard figures={figures} />
        {figures.dailyAmount === 0 && (
          <Banner tone="warning" message={t('budgets.safeToSpend.nothingAvailable')} />
        )}
      </SheetBody>
    </Sheet>
  );
}

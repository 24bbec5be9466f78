import { FormikProvider, useFormik } from 'formik';
import { View } from 'react-native';
import { object } from 'yup';

import { Amount } from '../../../components/Amount';
import { ChipGroup } from '../../../components/Chip';
import { AmountField } from '../../../components/forms/TextField';
import { GradientCard } from '../../../components/GradientCard';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { useAmountText, useMoney } from '../../../components/hooks/useMoney';
import { SheetBody } from '../../../components/overlays/SheetBody';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { getMonth, type LocalDate } from '../../../domain/dates';
import { simulateExtraPayment } from '../../../domain/extraPayment';
import { createAmountSchema } from '../../../domain/fieldSchemas';
import type { LoanSummary } from '../../../domain/loan';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { applyAlpha } from '../../../theme/color';

interface PlanBarProps {
  monthlyAmount: number;
  endDate: LocalDate;
  /** The plan's remaining duration as a share of the current plan's. */
  durationRatio: number;
  color: string;
}

function PlanBar({ monthlyAmount, endDate, durationRatio, color }: PlanBarProps) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const money = useMoney();
  const { formatMonth } = useDates();
  return (
    <View accessible style={tw`gap-1.5`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="caption" color="onGradientMuted">
          {t('loans.whatIf.paying', { amount: money.format(monthlyAmount) })}
        </Text>
        <Text variant="caption" weight="semibold" color="onGradient">
          {t('loans.whatIf.endsIn', { month: formatMonth(getMonth(endDate), 'shortWithYear') })}
        </Text>
      </View>
      <ProgressBar
        ratio={durationRatio}
        color={color}
        trackColor={applyAlpha(colors.onGradient, 0.12)}
      />
    </View>
  );
}

function SavingsCard({ summary, extraAmount }: { summary: LoanSummary; extraAmount: number }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const effect = simulateExtraPayment(summary, extraAmount);
  const { installmentAmount } = summary.loan;
  return (
    <GradientCard style={tw`gap-4`}>
      <StatRow>
        <Stat label={t('loans.whatIf.timeSaved')} labelColor="onGradientMuted">
          <Text variant="heading" color="onGradient">
            {t('loans.whatIf.monthCount', { count: effect.savedMonthCount })}
          </Text>
        </Stat>
        <Stat label={t('loans.whatIf.interestSaved')} labelColor="onGradientMuted">
          <Amount amount={effect.savedInterestAmount} variant="heading" color="onGradient" />
        </Stat>
      </StatRow>
      <PlanBar
        monthlyAmount={installmentAmount}
        endDate={summary.endDate}
        durationRatio={1}
        color={applyAlpha(colors.onGradient, 0.3)}
      />
      <PlanBar
        monthlyAmount={installmentAmount + extraAmount}
        endDate={effect.endDate}
        durationRatio={1 - effect.savedMonthCount / summary.remainingCount}
        color={colors.onGradient}
      />
    </GradientCard>
  );
}

interface WhatIfCalculatorProps {
  summary: LoanSummary;
  presetAmounts: number[];
  initialAmount: number;
}

export function WhatIfCalculator({ summary, presetAmounts, initialAmount }: WhatIfCalculatorProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { moneyFormatter } = useLedger();
  const { decimalCount, formatAmountText, tryParseAmountText } = useAmountText();
  // The form is never submitted; it supplies the amount field with its value and its error.
  const formik = useFormik({
    initialValues: { extra: formatAmountText(initialAmount) },
    initialTouched: { extra: true },
    validationSchema: object({
      extra: createAmountSchema(decimalCount, { isZeroAllowed: true, isOptional: true }),
    }),
    onSubmit: () => undefined,
  });
  const extraAmount = tryParseAmountText(formik.values.extra) ?? 0;
  return (
    <FormikProvider value={formik}>
      <SheetBody>
        <SavingsCard summary={summary} extraAmount={extraAmount} />
        <View style={tw`gap-1.5`}>
          <AmountField name="extra" label={t('loans.whatIf.extraAmount')} />
          <ChipGroup
            choices={presetAmounts.map((amount) => ({
              value: amount,
              label: moneyFormatter.format(amount, { hasPlusSign: true }),
            }))}
            value={extraAmount}
            onChange={(amount) => formik.setFieldValue('extra', formatAmountText(amount))}
          />
        </View>
        <Text variant="caption" color="textMuted">
          {t('loans.whatIf.note')}
        </Text>
      </SheetBody>
    </FormikProvider>
  );
}

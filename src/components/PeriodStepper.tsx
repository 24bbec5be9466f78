import { useState } from 'react';
import { View } from 'react-native';

import {
  addMonthsToMonth,
  getMonth,
  listMonthsEndingAt,
  getYear,
  type Month,
} from '../domain/dates';
import { LIMITS } from '../domain/limits';
import { useTranslate } from '../i18n/useTranslate';
import { useToday } from '../store/hooks';
import { useAppTheme } from '../theme/appTheme';
import { Button, IconButton } from './Button';
import { useDates } from './hooks/useDates';
import { Sheet } from './overlays/Sheet';
import { SheetBody } from './overlays/SheetBody';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_MONTH = getMonth(LIMITS.minDate);
const MAX_MONTH = getMonth(LIMITS.maxDate);

interface StepButtonProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

interface StepperProps {
  title: string;
  previous: StepButtonProps;
  next: StepButtonProps;
  onTitlePress?: () => void;
}

function Stepper({ title, previous, next, onTitlePress }: StepperProps) {
  const { tw } = useAppTheme();
  const titleText = <Text weight="semibold">{title}</Text>;
  return (
    <View style={tw`flex-row items-center justify-between -my-1`}>
      <IconButton icon="chevron-back" size={20} {...previous} />
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={tw`min-h-11 px-1 shrink justify-center`}>
          {titleText}
        </Touchable>
      ) : (
        titleText
      )}
      <IconButton icon="chevron-forward" size={20} {...next} />
    </View>
  );
}

export function YearStepper({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}) {
  const t = useTranslate();
  return (
    <Stepper
      title={String(year)}
      previous={{
        label: t('common.previousYear'),
        isDisabled: `${year}-01` <= MIN_MONTH,
        onPress: () => onChange(year - 1),
      }}
      next={{
        label: t('common.nextYear'),
        isDisabled: `${year}-12` >= MAX_MONTH,
        onPress: () => onChange(year + 1),
      }}
    />
  );
}

interface MonthStepperProps {
  month: Month;
  onChange: (month: Month) => void;
  /** Abbreviates the month's name, to share a row with other controls. */
  isCompact?: boolean;
}

function MonthGrid({ month, onChange }: MonthStepperProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatMonth } = useDates();
  const currentMonth = getMonth(useToday());
  const [year, setYear] = useState(getYear(month));
  return (
    <SheetBody>
      <YearStepper year={year} onChange={setYear} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {listMonthsEndingAt(`${year}-12`, 12).map((gridMonth) => (
          <Button
            key={gridMonth}
            isCompact
            variant={gridMonth === month ? 'primary' : 'neutral'}
            label={formatMonth(gridMonth, 'short')}
            accessibilityLabel={formatMonth(gridMonth)}
            onPress={() => onChange(gridMonth)}
            style={tw`grow w-[30%]`}
          />
        ))}
      </View>
      <Button
        variant="text"
        isCompact
        label={t('common.thisMonth')}
        onPress={() => onChange(currentMonth)}
      />
    </SheetBody>
  );
}

/** Arrows step by one month; the title opens a grid of all months. */
export function MonthStepper({ month, onChange, isCompact }: MonthStepperProps) {
  const t = useTranslate();
  const { formatMonth } = useDates();
  const [isGridVisible, setIsGridVisible] = useState(false);

  function selectMonth(selectedMonth: Month) {
    setIsGridVisible(false);
    onChange(selectedMonth);
  }

  return (
    <>
      <Stepper
        title={formatMonth(month, isCompact ? 'shortWithYear' : 'long')}
        onTitlePress={() => setIsGridVisible(true)}
        previous={{
          label: t('common.previousMonth'),
          isDisabled: month <= MIN_MONTH,
          onPress: () => onChange(addMonthsToMonth(month, -1)),
        }}
        next={{
          label: t('common.nextMonth'),
          isDisabled: month >= MAX_MONTH,
          onPress: () => onChange(addMonthsToMonth(month, 1)),
        }}
      />
      <Sheet
        isVisible={isGridVisible}
        title={t('common.chooseMonth')}
        onClose={() => setIsGridVisible(false)}
      >
        <MonthGrid month={month} onChange={selectMonth} />
      </Sheet>
    </>
  );
}

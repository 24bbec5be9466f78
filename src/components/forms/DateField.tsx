import { useState } from 'react';

import type { LocalDate } from '../../domain/dates';
import { useToday } from '../../store/hooks';
import { useDates } from '../hooks/useDates';
import { Icon } from '../Icon';
import { DateSheet } from '../overlays/DateSheet';
import { FieldFrame, useFormField, type FieldProps } from './FieldFrame';
import { SelectBox } from './SelectBox';

interface DateFieldProps extends FieldProps {
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Makes the field optional: it can be cleared to '' and then shows this text. */
  emptyText?: string;
}

export function DateField({ name, label, hint, emptyText, ...limits }: DateFieldProps) {
  const today = useToday();
  const { formatDate } = useDates();
  const { value, errorMessage, setValue } = useFormField<LocalDate>(name);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <SelectBox
        label={label}
        valueText={value === '' ? null : formatDate(value)}
        placeholder={emptyText}
        leading={<Icon name="calendar-outline" size={18} color="textMuted" />}
        isInvalid={errorMessage !== undefined}
        onPress={() => setIsPickerVisible(true)}
        onClear={emptyText === undefined ? undefined : () => setValue('')}
      />
      <DateSheet
        {...limits}
        isVisible={isPickerVisible}
        title={label}
        date={value || today}
        onSelect={setValue}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  );
}

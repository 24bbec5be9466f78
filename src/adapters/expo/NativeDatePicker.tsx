import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import { toInstant, toLocalDate } from '../../domain/dates';
import type { DatePickerProps } from '../datePicker';

export function NativeDatePicker({ onChange, ...props }: DatePickerProps) {
  const handleValueChange = useCallback(
    (_event: unknown, instant: Date) => onChange(toLocalDate(instant)),
    [onChange],
  );
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={toInstant(props.date)}
      minimumDate={toInstant(props.minDate)}
      maximumDate={toInstant(props.maxDate)}
      accentColor={props.accentColor}
      themeVariant={props.colorScheme}
      onValueChange={handleValueChange}
      onDismiss={props.onDismiss}
    />
  );
}

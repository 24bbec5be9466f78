import type { ComponentType } from 'react';

import type { LocalDate } from '../domain/dates';

export interface DatePickerProps {
  date: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onChange: (date: LocalDate) => void;
  onDismiss: () => void;
}

/**
 * An inline calendar, except on Android: there it is a dialog that is open while mounted, and that
 * resets whenever a callback changes identity.
 */
export type DatePickerComponent = ComponentType<DatePickerProps>;

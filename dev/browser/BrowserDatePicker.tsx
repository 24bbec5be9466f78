import { Calendar } from 'react-native-calendars';

import type { DatePickerProps } from '../../src/adapters/datePicker';
import { useAppTheme } from '../../src/theme/appTheme';
import { FONT_FAMILIES } from '../../src/theme/tokens';

export function BrowserDatePicker({ date, minDate, maxDate, onChange }: DatePickerProps) {
  const { colors, scheme } = useAppTheme();
  return (
    <>
      <input
        type="date"
        aria-label="Type a date"
        value={date}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          colorScheme: scheme,
          padding: 12,
          borderRadius: 14,
          border: `1px solid ${colors.border}`,
          background: colors.surface,
          font: `15px ${FONT_FAMILIES.medium}`,
        }}
      />
      <Calendar
        key={scheme}
        initialDate={date}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={1}
        markedDates={{ [date]: { selected: true } }}
        onDayPress={({ dateString }) => onChange(dateString)}
        theme={{
          calendarBackground: colors.background,
          dayTextColor: colors.text,
          monthTextColor: colors.text,
          textDisabledColor: colors.neutralFill,
          textSectionTitleColor: colors.textMuted,
          todayTextColor: colors.accent,
          arrowColor: colors.accent,
          selectedDayBackgroundColor: colors.accent,
          selectedDayTextColor: colors.onAccent,
          textDayFontFamily: FONT_FAMILIES.medium,
          textMonthFontFamily: FONT_FAMILIES.semibold,
          textDayHeaderFontFamily: FONT_FAMILIES.regular,
        }}
      />
    </>
  );
}

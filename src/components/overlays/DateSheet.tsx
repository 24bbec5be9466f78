import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { LIMITS } from '../../domain/limits';
import { useTranslate } from '../../i18n/useTranslate';
import { useAppSelector, useServiceContext } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { Button } from '../Button';
import { Sheet } from './Sheet';
import { SheetBody } from './SheetBody';

interface DateSheetProps {
  isVisible: boolean;
  title: string;
  date: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

function usePickerProps({ minDate = LIMITS.minDate, maxDate = LIMITS.maxDate }: DateSheetProps) {
  const { colors, scheme } = useAppTheme();
  return { minDate, maxDate, accentColor: colors.accent, colorScheme: scheme };
}

function DateDialog(props: DateSheetProps) {
  const { DatePicker } = useServiceContext();
  const latestPropsRef = useRef(props);
  useEffect(() => {
    latestPropsRef.current = props;
  });
  const close = useCallback(() => latestPropsRef.current.onClose(), []);
  const selectDate = useCallback((date: LocalDate) => {
    latestPropsRef.current.onClose();
    latestPropsRef.current.onSelect(date);
  }, []);
  return (
    <DatePicker
      {...usePickerProps(props)}
      date={props.date}
      onChange={selectDate}
      onDismiss={close}
    />
  );
}

function InlineDatePicker(props: DateSheetProps) {
  const t = useTranslate();
  const { DatePicker } = useServiceContext();
  const [date, setDate] = useState(props.date);
  function confirmDate() {
    props.onClose();
    props.onSelect(date);
  }
  return (
    <SheetBody footer={<Button label={t('common.done')} onPress={confirmDate} />}>
      <DatePicker
        {...usePickerProps(props)}
        date={date}
        onChange={setDate}
        onDismiss={props.onClose}
      />
    </SheetBody>
  );
}

export function DateSheet(props: DateSheetProps) {
  const isLocked = useAppSelector((state) => state.session.isLocked);
  if (Platform.OS === 'android') {
    // The native dialog would draw above the lock overlay.
    return props.isVisible && !isLocked ? <DateDialog {...props} /> : null;
  }
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onClose}>
      <InlineDatePicker {...props} />
    </Sheet>
  );
}

import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '../../../components/Card';
import { FadeInView } from '../../../components/FadeInView';
import { MonthStepper } from '../../../components/PeriodStepper';
import { Text } from '../../../components/Text';
import { addMonthsToMonth, getMonth, type Month } from '../../../domain/dates';
import { validateDate } from '../../../domain/validation';
import { useTranslate } from '../../../i18n/useTranslate';
import { useServiceContext } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { DayCell, MonthGridContext, type MonthGridData } from './DayCell';
import { MarkerLegend } from './Marker';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const SWIPE_START_DISTANCE = 16;
const SWIPE_COMMIT_DISTANCE = 48;

function WeekdayHeader() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { firstWeekdayIndex } = useServiceContext().deviceInfo;
  const initials = t('calendar.weekdayInitials').split(',');
  return (
    <View aria-hidden style={tw`flex-row pb-1.5`}>
      {initials.map((_, index) => (
        <Text
          key={index}
          variant="micro"
          weight="medium"
          color="textMuted"
          style={tw`flex-1 text-center`}
        >
          {initials[(firstWeekdayIndex + index) % initials.length]}
        </Text>
      ))}
    </View>
  );
}

interface MonthCardProps extends MonthGridData {
  onSelectMonth: (month: Month) => void;
}

export function MonthCard({ onSelectMonth, ...gridData }: MonthCardProps) {
  const { tw } = useAppTheme();
  const { firstWeekdayIndex } = useServiceContext().deviceInfo;
  const month = getMonth(gridData.selectedDate);

  // The library's enableSwipeMonths drives its own header, so it does nothing with customHeader.
  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < SWIPE_COMMIT_DISTANCE) return;
      const nextMonth = addMonthsToMonth(month, translationX < 0 ? 1 : -1);
      if (validateDate(`${nextMonth}-01`) === null) onSelectMonth(nextMonth);
    });

  return (
    <Card style={tw`px-0 py-3 gap-2`}>
      <View style={tw`px-1.5`}>
        <MonthStepper month={month} onChange={onSelectMonth} />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <MonthGridContext value={gridData}>
            {/* Calendar reads `current` only when it mounts. */}
            <FadeInView key={month}>
              <Calendar
                current={`${month}-01`}
                firstDay={firstWeekdayIndex}
                hideExtraDays
                theme={CALENDAR_THEME}
                customHeader={WeekdayHeader}
                dayComponent={DayCell}
              />
            </FadeInView>
          </MonthGridContext>
        </View>
      </GestureDetector>
      <MarkerLegend />
    </Card>
  );
}

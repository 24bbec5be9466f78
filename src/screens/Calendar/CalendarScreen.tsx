import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function CalendarScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Calendar')}>{null}</ScrollScreen>;
}

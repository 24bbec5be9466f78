import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function RecurringScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Recurring')}>{null}</ScrollScreen>;
}

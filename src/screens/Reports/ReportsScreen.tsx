import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function ReportsScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Reports')}>{null}</ScrollScreen>;
}

import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function HealthScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Health')}>{null}</ScrollScreen>;
}

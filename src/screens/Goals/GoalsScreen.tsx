import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function GoalsScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Goals')}>{null}</ScrollScreen>;
}

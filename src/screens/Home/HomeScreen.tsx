import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function HomeScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Home')}>{null}</ScrollScreen>;
}

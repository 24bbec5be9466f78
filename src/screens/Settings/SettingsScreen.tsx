import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function SettingsScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Settings')}>{null}</ScrollScreen>;
}

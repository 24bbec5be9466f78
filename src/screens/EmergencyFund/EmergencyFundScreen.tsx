import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function EmergencyFundScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.EmergencyFund')}>{null}</ScrollScreen>;
}

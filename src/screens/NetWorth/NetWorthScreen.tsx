import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function NetWorthScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.NetWorth')}>{null}</ScrollScreen>;
}

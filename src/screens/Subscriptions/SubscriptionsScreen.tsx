import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function SubscriptionsScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Subscriptions')}>{null}</ScrollScreen>;
}

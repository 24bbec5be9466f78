import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function TransactionsScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Transactions')}>{null}</ScrollScreen>;
}

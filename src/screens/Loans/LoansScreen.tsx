import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function LoansScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Loans')}>{null}</ScrollScreen>;
}

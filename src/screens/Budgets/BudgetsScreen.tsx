import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function BudgetsScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Budgets')}>{null}</ScrollScreen>;
}

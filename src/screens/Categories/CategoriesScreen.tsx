import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';

export function CategoriesScreen() {
  const t = useTranslate();
  return <ScrollScreen title={t('navigation.Categories')}>{null}</ScrollScreen>;
}

import { Button } from '../../../components/Button';
import { useTranslate } from '../../../i18n/useTranslate';

export function EditColumnsButton({ onPress }: { onPress: () => void }) {
  const t = useTranslate();
  return <Button variant="text" isCompact label={t('csv.preview.columns')} onPress={onPress} />;
}

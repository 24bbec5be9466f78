import { Banner } from '../../../components/Banner';
import { useTranslate } from '../../../i18n/useTranslate';
import { useServiceContext } from '../../../store/hooks';
import type { Receipts } from '../hooks/useReceipts';

export function ReceiptNotice({ receipts: { noticeName, setNoticeName } }: { receipts: Receipts }) {
  const t = useTranslate();
  const { appLifecycle } = useServiceContext();
  if (noticeName === null) return null;

  const isDenied = noticeName === 'cameraDenied' || noticeName === 'galleryDenied';
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void appLifecycle.openSystemSettings(),
  };
  return (
    <Banner
      tone={noticeName === 'recovered' ? 'info' : 'warning'}
      icon="camera-outline"
      message={t(`transactionForm.receipts.${noticeName}`)}
      action={isDenied ? settingsAction : undefined}
      onDismiss={() => setNoticeName(null)}
    />
  );
}

import { Banner } from '../../../components/Banner';
import { useErrorMessage } from '../../../components/hooks/useErrorMessage';
import { useTranslate } from '../../../i18n/useTranslate';
import type { DriveFailure } from '../hooks/useDriveTask';

export function FailureBanner({
  error,
  retry,
  onDismiss,
}: DriveFailure & { onDismiss?: () => void }) {
  const t = useTranslate();
  const getErrorMessage = useErrorMessage();
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={retry && { label: t('common.retry'), onPress: retry }}
      onDismiss={onDismiss}
    />
  );
}

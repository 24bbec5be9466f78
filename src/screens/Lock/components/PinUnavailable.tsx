import { ScrollView } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { IconIllustration } from '../../../components/Illustration';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

interface PinUnavailableProps {
  onForgotPin: () => void;
  /** Given when secure storage cannot be read; absent when it holds no PIN. */
  onRetry?: () => void;
}

/** Shown in place of the pad when there is no PIN to compare with. */
export function PinUnavailable({ onForgotPin, onRetry }: PinUnavailableProps) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const resetAction = { label: t('lock.resetPin'), onPress: onForgotPin };
  return (
    <ScrollView contentContainerStyle={tw`grow px-4`}>
      <EmptyState
        illustration={<IconIllustration icon="lock-closed-outline" color={colors.accent} />}
        title={t('lock.unlockMessage')}
        message={t(onRetry ? 'lock.storageError' : 'lock.missingPin')}
        action={onRetry ? { label: t('common.retry'), onPress: onRetry } : resetAction}
        secondaryAction={onRetry && resetAction}
      />
    </ScrollView>
  );
}

import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components/EmptyState';
import { IconIllustration } from '../../../components/Illustration';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

/** A delivered reminder can outlive its subscription. */
export function MissingSubscription() {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IconIllustration icon="repeat-outline" color={colors.neutralFill} />}
      title={t('subscriptions.detail.missingTitle')}
      message={t('subscriptions.detail.missingMessage')}
      action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
    />
  );
}

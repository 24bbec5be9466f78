import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

function ExampleNotification({ title }: { title: string }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  return (
    <Card style={tw`flex-row items-center p-3`}>
      <IconTile name="notifications-outline" color={colors.accent} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row justify-between`}>
          <Text variant="micro" color="textMuted">
            {t('common.appName')}
          </Text>
          <Text variant="micro" color="textMuted">
            {t('reminders.onboarding.exampleTime')}
          </Text>
        </View>
        <Text weight="semibold">{title}</Text>
      </View>
    </Card>
  );
}

/** A picture of two reminders as a phone shows them. */
export function ExampleNotifications() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const subscriptionName = t('reminders.onboarding.exampleSubscription');
  const loanName = t('reminders.onboarding.exampleLoan');
  return (
    <View aria-hidden style={tw`gap-2.5 px-2 mb-4`}>
      <View style={tw`mr-5`}>
        <ExampleNotification
          title={t('reminders.notification.later', { name: subscriptionName, count: 3 })}
        />
      </View>
      <View style={tw`ml-5`}>
        <ExampleNotification title={t('reminders.notification.today', { name: loanName })} />
      </View>
    </View>
  );
}

import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { GradientCard } from '../../../components/GradientCard';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { OnboardingStep } from '../../../components/OnboardingStep';
import { Text } from '../../../components/Text';
import { RECORD_COLORS } from '../../../domain/category';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { RestoreFromFileButton } from '../../Backup';

const BENEFITS = [
  { key: 'quick', icon: 'flash-outline', color: RECORD_COLORS.amber },
  { key: 'private', icon: 'shield-checkmark-outline', color: RECORD_COLORS.emerald },
  { key: 'plan', icon: 'pie-chart-outline', color: RECORD_COLORS.violet },
] as const;

export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <OnboardingStep
      title={t('onboarding.welcome.title')}
      message={t('onboarding.welcome.message')}
      illustration={
        <GradientCard style={tw`items-center gap-2 py-8 mb-2`}>
          <Logo size={92} color="onGradient" />
          <Text variant="heading" color="onGradient">
            {t('common.appName')}
          </Text>
        </GradientCard>
      }
      footer={
        <>
          <Button label={t('onboarding.welcome.start')} onPress={onContinue} />
          <RestoreFromFileButton />
        </>
      }
    >
      <View style={tw`mt-1`}>
        <ListCard>
          {BENEFITS.map(({ key, icon, color }) => (
            <ListRow
              key={key}
              title={t(`onboarding.welcome.${key}.title`)}
              subtitle={t(`onboarding.welcome.${key}.message`)}
              isSubtitleMultiline
              leading={<IconTile name={icon} color={color} />}
            />
          ))}
        </ListCard>
      </View>
    </OnboardingStep>
  );
}

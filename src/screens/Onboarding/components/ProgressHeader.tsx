import { View } from 'react-native';

import { IconButton } from '../../../components/Button';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

interface ProgressHeaderProps {
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

export function ProgressHeader({ stepNumber, stepCount, onBack }: ProgressHeaderProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <View style={tw`flex-row items-center gap-2 pl-2.5 pr-5 min-h-14`}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { stepNumber, stepCount })}
        style={tw`flex-1 flex-row gap-1.5`}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={tw.style(
              'flex-1 h-1.5 rounded-full',
              index < stepNumber ? 'bg-accent' : 'bg-border',
            )}
          />
        ))}
      </View>
    </View>
  );
}

import { View } from 'react-native';

import { IconIllustration } from '../../../components/Illustration';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

// An empty bar would look as if the work had not started.
const MIN_VISIBLE_RATIO = 0.08;

interface ProgressProps {
  label: string;
  ratio: number;
}

export function ProgressPanel({ label, ratio }: ProgressProps) {
  const { tw, colors } = useAppTheme();
  return (
    <View style={tw`grow justify-center px-10 py-8 gap-5`}>
      <IconIllustration icon="document-text-outline" color={colors.accent} />
      <Text aria-live="polite" weight="semibold" style={tw`text-center`}>
        {label}
      </Text>
      <ProgressBar label={label} ratio={Math.max(ratio, MIN_VISIBLE_RATIO)} />
    </View>
  );
}

export function ProgressStep(props: ProgressProps) {
  const t = useTranslate();
  return (
    <Screen title={t('csv.import.title')} navigationButton="close">
      <ProgressPanel {...props} />
    </Screen>
  );
}

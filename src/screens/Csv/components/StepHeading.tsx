import { View } from 'react-native';

import { IconIllustration, type IllustrationItem } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { useAppTheme } from '../../../theme/appTheme';

interface StepHeadingProps extends IllustrationItem {
  title: string;
  message: string;
}

export function StepHeading({ title, message, ...illustration }: StepHeadingProps) {
  const { tw } = useAppTheme();
  return (
    <View aria-live="polite" style={tw`px-4 pt-6 pb-3 gap-2`}>
      <IconIllustration {...illustration} />
      <Text role="heading" variant="title" style={tw`mt-3 text-center`}>
        {title}
      </Text>
      <Text color="textMuted" style={tw`text-center`}>
        {message}
      </Text>
    </View>
  );
}

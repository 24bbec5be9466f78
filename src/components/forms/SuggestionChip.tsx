import { View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { Chip } from '../Chip';

interface SuggestionChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

/** Offers a computed value for the field above it. */
export function SuggestionChip(props: SuggestionChipProps) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`flex-row`}>
      <Chip icon="sparkles-outline" {...props} />
    </View>
  );
}

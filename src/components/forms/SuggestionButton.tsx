import { useAppTheme } from '../../theme/appTheme';
import { Button } from '../Button';

/** Offers a computed value for the field above it. A long label wraps, so no amount is cut off. */
export function SuggestionButton(props: { label: string; onPress: () => void }) {
  const { tw } = useAppTheme();
  return (
    <Button
      variant="secondary"
      isCompact
      icon="sparkles-outline"
      style={tw`self-start max-w-full mt-1`}
      {...props}
    />
  );
}

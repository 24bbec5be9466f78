import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { Button } from './Button';
import { Text } from './Text';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  /** A `RowsIllustration` or an `IconIllustration`. */
  illustration: ReactNode;
  title: string;
  message: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

export function EmptyState({ title, message, action, secondaryAction, ...props }: EmptyStateProps) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`grow justify-center px-6 py-5 gap-2`}>
      {props.illustration}
      <Text role="heading" variant="title" style={tw`mt-4 text-center`}>
        {title}
      </Text>
      <Text color="textMuted" style={tw`mb-2 text-center`}>
        {message}
      </Text>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" isCompact {...secondaryAction} />}
    </View>
  );
}

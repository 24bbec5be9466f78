import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useAppTheme } from '../theme/appTheme';
import { ListRow } from './ListRow';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps) {
  const { tw, colors } = useAppTheme();
  return (
    <View style={tw`min-h-11 justify-center`}>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        color={colors.accent}
      />
    </View>
  );
}

interface SwitchRowProps extends ToggleProps {
  description?: string;
  leading?: ReactNode;
}

export function SwitchRow({ description, leading, ...toggleProps }: SwitchRowProps) {
  return (
    <ListRow
      title={toggleProps.label}
      subtitle={description}
      isSubtitleMultiline
      leading={leading}
      trailing={<Toggle {...toggleProps} />}
    />
  );
}

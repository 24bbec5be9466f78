import { View } from 'react-native';

import { useTranslate } from '../i18n/useTranslate';
import { useAppTheme } from '../theme/appTheme';
import { TONE_COLOR_NAMES, type Tone } from '../theme/palette';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ tone, message, title, icon, action, onDismiss }: BannerProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { text, soft } = TONE_COLOR_NAMES[tone];
  const defaultIcon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline';
  return (
    <View aria-live="polite" style={tw`flex-row gap-3 p-3.5 rounded-button bg-${soft}`}>
      <Icon name={icon ?? defaultIcon} color={text} />
      <View style={tw`flex-1 gap-0.5 pt-px`}>
        {title !== undefined && (
          <Text variant="caption" weight="semibold" color={text}>
            {title}
          </Text>
        )}
        <Text variant="caption">{message}</Text>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={tw`min-h-11 -mt-1 -mb-3 self-start justify-center`}
          >
            <Text variant="caption" weight="semibold" color={text}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={tw`-m-3`}>
          <IconButton icon="close" size={18} label={t('common.close')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

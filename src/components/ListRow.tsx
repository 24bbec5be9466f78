import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Lets the subtitle wrap, for explanations rather than data. */
  isSubtitleMultiline?: boolean;
  /** Small icons or a badge after the subtitle. */
  subtitleAccessory?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Full-width content below the row, such as a progress bar. */
  footer?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textMuted',
  isSubtitleMultiline = false,
  subtitleAccessory,
  leading,
  trailing,
  hasChevron,
  footer,
  style,
  ...touchableProps
}: ListRowProps) {
  const { tw } = useAppTheme();
  const rowStyle = [tw`px-4 py-3 gap-3 min-h-14 justify-center`, style];
  const content = (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        {leading}
        <View style={tw`flex-1 gap-0.5`}>
          <Text weight="semibold" color={titleColor} numberOfLines={isSubtitleMultiline ? 2 : 1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <View style={tw`flex-row items-center gap-1.5`}>
              <Text
                variant="caption"
                color={subtitleColor}
                numberOfLines={isSubtitleMultiline ? undefined : 1}
                style={tw`shrink`}
              >
                {subtitle}
              </Text>
              {subtitleAccessory}
            </View>
          )}
        </View>
        {trailing && <View style={tw`items-end gap-0.5`}>{trailing}</View>}
        {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </View>
      {footer}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable style={rowStyle} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

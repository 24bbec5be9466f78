import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** At the default text size. `trailing` moves below the text rather than leave it less. */
const MIN_TEXT_WIDTH = 84;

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
  const { fontScale } = useWindowDimensions();
  const rowStyle = [tw`px-4 py-3 gap-3 min-h-14 justify-center`, style];
  const content = (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        {leading}
        <View style={tw`flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1`}>
          <View style={[tw`grow shrink gap-0.5`, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
        </View>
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

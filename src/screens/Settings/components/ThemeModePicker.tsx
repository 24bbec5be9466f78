import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { THEME_MODES, type ThemeMode } from '../../../domain/preferences';
import { useTranslate } from '../../../i18n/useTranslate';
import { usePreference, useUpdatePreferences } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { createPalette } from '../../../theme/palette';
import type { ColorScheme } from '../../../theme/tokens';

const PREVIEW_SCHEMES: Record<ThemeMode, ColorScheme[]> = {
  system: ['light', 'dark'],
  light: ['light'],
  dark: ['dark'],
};

function SchemeThumbnail({ scheme }: { scheme: ColorScheme }) {
  const { tw } = useAppTheme();
  const palette = createPalette(scheme, usePreference('accentColor'));
  const rowStyle = [tw`h-2.5 rounded`, { backgroundColor: palette.border }];
  return (
    <View style={[tw`flex-1 p-2 gap-1.5`, { backgroundColor: palette.background }]}>
      <View style={[tw`h-6 rounded-md`, { backgroundColor: palette.accent }]} />
      <View style={rowStyle} />
      <View style={[rowStyle, tw`w-2/3`]} />
    </View>
  );
}

export function ThemeModePicker() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const selectedMode = usePreference('themeMode');
  const updatePreferences = useUpdatePreferences();
  return (
    <View role="radiogroup" style={tw`flex-row gap-2`}>
      {THEME_MODES.map((themeMode) => {
        const isSelected = themeMode === selectedMode;
        return (
          <Touchable
            key={themeMode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updatePreferences({ themeMode })}
            style={tw`flex-1 gap-1`}
          >
            <View
              style={tw.style(
                'p-0.5 rounded-button border-2',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <View style={tw`flex-row rounded-xl border border-border overflow-hidden`}>
                {PREVIEW_SCHEMES[themeMode].map((scheme) => (
                  <SchemeThumbnail key={scheme} scheme={scheme} />
                ))}
              </View>
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'accent' : 'textMuted'}
              style={tw`text-center`}
            >
              {t(`settings.themeModes.${themeMode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

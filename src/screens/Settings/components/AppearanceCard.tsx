import { useState } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ColorSwatch } from '../../../components/forms/AppearanceFields';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../i18n/useTranslate';
import { usePreference, useUpdatePreferences } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { ACCENT_PRESETS } from '../../../theme/tokens';
import { CustomAccentSheet } from './CustomAccentSheet';
import { ThemeModePicker } from './ThemeModePicker';

export function AppearanceCard() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const accentColor = usePreference('accentColor');
  const updatePreferences = useUpdatePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isCustom = !ACCENT_PRESETS.some(({ color }) => color === accentColor);
  return (
    <Card>
      <ThemeModePicker />
      <Divider />
      <View style={tw`flex-row flex-wrap items-center justify-between -my-1.5`}>
        <Text weight="semibold">{t('settings.accent.title')}</Text>
        <Chip
          label={isCustom ? accentColor : t('settings.accent.customChip')}
          aria-label={t('settings.accent.custom')}
          icon="color-palette-outline"
          isSelected={isCustom}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <View role="radiogroup" style={tw`flex-row flex-wrap`}>
        {ACCENT_PRESETS.map(({ name, color }) => (
          <View key={name} style={tw`w-1/4 items-center`}>
            <ColorSwatch
              color={color}
              label={t(`common.colors.${name}`)}
              isSelected={color === accentColor}
              onPress={() => updatePreferences({ accentColor: color })}
            />
          </View>
        ))}
      </View>
      <CustomAccentSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Card>
  );
}

import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { AppTheme } from './appTheme';
import { applyAlpha } from './color';

export const SCRIM_OPACITY = 0.6;

export function createPaperTheme({ scheme, colors }: AppTheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      surface: colors.surface,
      onSurface: colors.text,
      backdrop: applyAlpha(colors.scrim, SCRIM_OPACITY),
    },
  };
}

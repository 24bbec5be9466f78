import type { MD3Theme } from 'react-native-paper';

import type { AppTheme } from './appTheme';
import { applyAlpha } from './color';

export const SCRIM_OPACITY = 0.6;

export function createPaperTheme(baseTheme: MD3Theme, { scheme, colors }: AppTheme): MD3Theme {
  return {
    ...baseTheme,
    dark: scheme === 'dark',
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      surface: colors.surface,
      onSurface: colors.text,
      backdrop: applyAlpha(colors.scrim, SCRIM_OPACITY),
    },
  };
}

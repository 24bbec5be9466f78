import { createContext, useContext } from 'react';
import { create, type TailwindFn } from 'twrnc';

import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { createPalette, type Palette } from './palette';
import { RADII, type ColorScheme } from './tokens';

export interface AppTheme {
  scheme: ColorScheme;
  colors: Palette;
  /** Colour classes use palette names (`bg-surfaceRaised`), radii token names (`rounded-card`). */
  tw: TailwindFn;
}

export function createAppTheme(scheme: ColorScheme, accentColor: string): AppTheme {
  const colors = createPalette(scheme, accentColor);
  const borderRadius = Object.fromEntries(
    Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
  );
  const tw = create({
    theme: { colors: { ...colors, transparent: 'transparent' }, extend: { borderRadius } },
  });
  return { scheme, colors, tw };
}

export const AppThemeContext = createContext(
  createAppTheme('light', DEFAULT_PREFERENCES.accentColor),
);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

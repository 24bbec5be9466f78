export type ColorScheme = 'light' | 'dark';

export const SCHEME_COLORS = {
  dark: {
    background: '#0B1220',
    surface: '#131C2E',
    surfaceRaised: '#1C273B',
    border: '#222F47',
    text: '#F8FAFC',
    textMuted: '#A3AFC2',
    success: '#34D399',
    warning: '#FBBF24',
    danger: '#FB7185',
    onDanger: '#1F0509',
    info: '#60A5FA',
    inverseSurface: '#2B3953',
  },
  light: {
    background: '#F4F7FA',
    surface: '#FFFFFF',
    surfaceRaised: '#EAEFF5',
    border: '#E2E8F0',
    text: '#0F172A',
    textMuted: '#55637A',
    success: '#047857',
    warning: '#A14A08',
    danger: '#BE123C',
    onDanger: '#FFFFFF',
    info: '#1D4ED8',
    inverseSurface: '#131C2E',
  },
} as const;

/** The same in both schemes. `*Fill` colours are for bars and dots, never for text. */
export const SHARED_COLORS = {
  successFill: '#10B981',
  warningFill: '#F59E0B',
  dangerFill: '#F43F5E',
  infoFill: '#60A5FA',
  neutralFill: '#8391A7',
  onGradient: '#FFFFFF',
  onGradientMuted: '#E8F0F2',
  /** The glyph on a tile that is filled with a record colour. */
  onFill: '#0B1220',
  scrim: '#020617',
} as const;

export const GRADIENT_END_COLOR = '#0B2535';

/** `color` is the stored preference. `deepColor` is the same hue for light backgrounds. */
export const ACCENT_PRESETS = [
  { name: 'emerald', color: '#10B981', deepColor: '#047857' },
  { name: 'teal', color: '#22C3D6', deepColor: '#0E7490' },
  { name: 'blue', color: '#60A5FA', deepColor: '#1D4ED8' },
  { name: 'violet', color: '#A78BFA', deepColor: '#6D28D9' },
  { name: 'pink', color: '#F472B6', deepColor: '#BE185D' },
  { name: 'orange', color: '#FB923C', deepColor: '#B93F0B' },
  { name: 'gold', color: '#FACC15', deepColor: '#8F5A06' },
  { name: 'slate', color: '#A9B8CE', deepColor: '#3B4A63' },
] as const;

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TEXT_VARIANTS = {
  entry: { fontSize: 48, lineHeight: 58, letterSpacing: -1.2, weight: 'bold' },
  display: { fontSize: 36, lineHeight: 44, letterSpacing: -0.9, weight: 'bold' },
  heading: { fontSize: 26, lineHeight: 32, letterSpacing: -0.6, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.4, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
  micro: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular' },
} as const;

export const RADII = { sheet: 24, card: 20, fab: 18, button: 16, field: 14, tile: 13 } as const;

export const GUTTER = 16;
export const ANIMATION_DURATION_MS = 240;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type TextVariant = keyof typeof TEXT_VARIANTS;

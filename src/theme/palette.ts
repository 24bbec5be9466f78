import { BLACK, ensureContrast, mixColors, WHITE } from './color';
import {
  ACCENT_PRESETS,
  GRADIENT_END_COLOR,
  SCHEME_COLORS,
  SHARED_COLORS,
  type ColorScheme,
} from './tokens';

const SOFT_TINT_RATIOS = { light: 0.12, dark: 0.14 };

/** Three stops for a card whose text is `onGradient` or `onGradientMuted`. */
export function createGradient(color: string): [string, string, string] {
  const startColor = ensureContrast(color, [SHARED_COLORS.onGradientMuted], BLACK);
  return [
    startColor,
    mixColors(startColor, GRADIENT_END_COLOR, 0.55),
    mixColors(startColor, GRADIENT_END_COLOR, 0.92),
  ];
}

function getDeepColor(accentColor: string): string {
  return ACCENT_PRESETS.find((preset) => preset.color === accentColor)?.deepColor ?? accentColor;
}

export function createPalette(scheme: ColorScheme, accentColor: string) {
  const base = SCHEME_COLORS[scheme];
  const isDark = scheme === 'dark';
  const createSoftColor = (color: string) =>
    mixColors(base.surface, color, SOFT_TINT_RATIOS[scheme]);

  const schemeAccent = isDark ? accentColor : getDeepColor(accentColor);
  const accentSoft = createSoftColor(schemeAccent);
  const backgrounds = [base.background, base.surface, base.surfaceRaised, accentSoft];
  const accent = ensureContrast(schemeAccent, backgrounds, isDark ? WHITE : BLACK);

  return {
    ...base,
    ...SHARED_COLORS,
    accent,
    accentSoft,
    onAccent: isDark ? mixColors(accent, BLACK, 0.9) : WHITE,
    /** The accent on `inverseSurface`. */
    inverseAccent: ensureContrast(accentColor, [base.inverseSurface], WHITE),
    gradientBase: getDeepColor(accentColor),
    successSoft: createSoftColor(SHARED_COLORS.successFill),
    warningSoft: createSoftColor(SHARED_COLORS.warningFill),
    dangerSoft: createSoftColor(SHARED_COLORS.dangerFill),
    infoSoft: createSoftColor(SHARED_COLORS.infoFill),
  };
}

export type Palette = ReturnType<typeof createPalette>;
export type ColorName = keyof Palette;

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

/** The palette entries of a tone: readable text, its tinted background, and bars or dots. */
export const TONE_COLOR_NAMES: Record<Tone, { text: ColorName; soft: ColorName; fill: ColorName }> =
  {
    accent: { text: 'accent', soft: 'accentSoft', fill: 'accent' },
    success: { text: 'success', soft: 'successSoft', fill: 'successFill' },
    warning: { text: 'warning', soft: 'warningSoft', fill: 'warningFill' },
    danger: { text: 'danger', soft: 'dangerSoft', fill: 'dangerFill' },
    info: { text: 'info', soft: 'infoSoft', fill: 'infoFill' },
    neutral: { text: 'textMuted', soft: 'surfaceRaised', fill: 'neutralFill' },
  };

type Rgb = [number, number, number];

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const MIN_TEXT_CONTRAST = 4.5;

function parseHexColor(color: string): Rgb {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function formatHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

/** Accepts three or six hexadecimal digits with an optional `#`. Returns `#RRGGBB` or null. */
export function normalizeHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}

export function applyAlpha(color: string, alpha: number): string {
  return color + formatHexByte(alpha * 255);
}

/** `ratio` 0 returns `baseColor`; 1 returns `overlayColor`. */
export function mixColors(baseColor: string, overlayColor: string, ratio: number): string {
  const overlay = parseHexColor(overlayColor);
  const channels = parseHexColor(baseColor).map(
    (channel, index) => channel + ((overlay[index] ?? 0) - channel) * ratio,
  );
  return `#${channels.map(formatHexByte).join('')}`;
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(color: string): number {
  const [red, green, blue] = parseHexColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function calculateContrast(firstColor: string, secondColor: string): number {
  const ratio = (calculateLuminance(firstColor) + 0.05) / (calculateLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Mixes `color` toward `limitColor` until it is readable on every one of `backgroundColors`. */
export function ensureContrast(
  color: string,
  backgroundColors: string[],
  limitColor: string,
): string {
  for (let percent = 0; percent < 100; percent += 2) {
    const candidate = mixColors(color, limitColor, percent / 100);
    const isReadable = backgroundColors.every(
      (backgroundColor) => calculateContrast(candidate, backgroundColor) >= MIN_TEXT_CONTRAST,
    );
    if (isReadable) return candidate;
  }
  return limitColor;
}

import fc from 'fast-check';

import { calculateContrast, normalizeHexColor } from '../../src/theme/color';
import { createGradient, createPalette, TONE_COLOR_NAMES } from '../../src/theme/palette';
import { ACCENT_PRESETS } from '../../src/theme/tokens';

const SCHEMES = ['light', 'dark'];
const TEXT_COLOR_NAMES = ['text', 'textMuted', 'accent', 'success', 'warning', 'danger', 'info'];
const TEXT_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap((name) =>
    ['background', 'surface', 'surfaceRaised'].map((backgroundName) => [name, backgroundName]),
  ),
  ...Object.values(TONE_COLOR_NAMES).map(({ text, soft }) => [text, soft]),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['inverseAccent', 'inverseSurface'],
  ['onGradient', 'inverseSurface'],
];

function listUnreadablePairs(scheme, accentColor) {
  const palette = createPalette(scheme, accentColor);
  return [
    ...TEXT_PAIRS.map(([text, background]) => [text, background, palette[background]]),
    ...createGradient(palette.gradientBase).map((stop) => ['onGradientMuted', 'gradient', stop]),
  ].filter(([text, , backgroundColor]) => calculateContrast(palette[text], backgroundColor) < 4.5);
}

describe.each(SCHEMES)('in the %s scheme', (scheme) => {
  test.each(ACCENT_PRESETS)('all text reaches 4.5:1 with the $name accent', ({ color }) => {
    expect(listUnreadablePairs(scheme, color)).toEqual([]);
  });

  test('all text reaches 4.5:1 with any custom accent', () => {
    const hexColors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(hexColors, (color) => expect(listUnreadablePairs(scheme, color)).toEqual([])),
      { seed: 1, numRuns: 300, examples: [['#000000'], ['#FFFFFF'], ['#FFFF00']] },
    );
  });
});

test.each([
  ['light', '#047857'],
  ['dark', '#10B981'],
])('the default accent in the %s scheme is %s', (scheme, expectedColor) => {
  expect(createPalette(scheme, '#10B981').accent).toBe(expectedColor);
});

test.each([
  ['2f80ed', '#2F80ED'],
  [' #abc ', '#AABBCC'],
  ['#12345', null],
  ['green', null],
])('normalizeHexColor(%p) is %p', (text, expectedColor) => {
  expect(normalizeHexColor(text)).toBe(expectedColor);
});

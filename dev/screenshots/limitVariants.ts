/** The viewport widths and text sizes at which layouts are most likely to break. */
export const LIMIT_VARIANTS = {
  narrow: { width: 320, textScale: 1 },
  'large-text': { width: 390, textScale: 2 },
};

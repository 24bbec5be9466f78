/** A fern frond curling inside a coin. The app, the PDF report and the icon files all draw this. */
export const LOGO = {
  viewBox: '0 0 100 100',
  strokeWidth: 5,
  coin: { cx: 50, cy: 50, r: 46 },
  stemPath:
    'M52 94C44 82 38 68 38 50C38 33 46 21 59 21C69 21 76 28 76 37C76 44.5 70.5 50 63.5 50C58 50 54 46 54 41C54 37.5 56.5 35 60 35',
  leafletsPath: [
    'M44 79C39.6 72.7 29.2 71.3 23.2 76.1C27.6 82.4 38 83.8 44 79Z',
    'M39.5 65C35.6 56.6 23.4 52.1 15.1 56.1C18.9 64.5 31.1 69 39.5 65Z',
    'M38 50C36.7 41.8 27.3 35.2 19.2 36.8C20.4 45 29.8 51.6 38 50Z',
    'M40 36C41.5 29.8 36.6 22.8 30.2 22.1C28.8 28.3 33.6 35.3 40 36Z',
    'M46 82C54.2 86.1 66.5 82.1 70.7 74C62.6 69.9 50.2 73.9 46 82Z',
    'M41 68C48.9 71.5 60.7 67.2 64.5 59.4C56.6 55.9 44.8 60.2 41 68Z',
  ].join(''),
};

/** The logo as a standalone SVG element. `color` must be a trusted CSS colour. */
export function renderLogoSvg(size: number, color: string): string {
  const { viewBox, strokeWidth, coin, stemPath, leafletsPath } = LOGO;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
    <g fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round">
      <circle cx="${coin.cx}" cy="${coin.cy}" r="${coin.r}"/><path d="${stemPath}"/>
    </g>
    <path d="${leafletsPath}" fill="${color}"/>
  </svg>`;
}

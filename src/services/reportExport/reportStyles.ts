import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { createGradient, createPalette } from '../../theme/palette';

/** Paper is light whatever the app's theme. */
export const PRINT_COLORS = createPalette('light', DEFAULT_PREFERENCES.accentColor);

const { text, textMuted, accent, border, background, onGradient, onGradientMuted } = PRINT_COLORS;

// System fonts, because iOS loads no local URLs in printed HTML.
export const REPORT_STYLES = `
  @page { margin: 36pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${text};
    font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
  header { display: flex; align-items: center; gap: 14pt; padding: 18pt 20pt; border-radius: 14pt;
    color: ${onGradient}; background: linear-gradient(120deg, ${createGradient(accent).join(', ')}); }
  h1 { margin: 0; font-size: 22pt; line-height: 1.15; letter-spacing: -0.4pt; }
  header p { margin: 0; color: ${onGradientMuted}; }
  header strong { margin-left: auto; font-size: 13pt; }
  h2 { margin: 18pt 0 6pt; padding-left: 7pt; border-left: 2.5pt solid ${accent}; color: ${textMuted};
    font-size: 9pt; line-height: 1.2; letter-spacing: 0.7pt; text-transform: uppercase; break-after: avoid; }
  .figures { display: flex; flex-wrap: wrap; gap: 8pt; margin-top: 12pt; }
  .figure { flex: 1 1 30%; padding: 9pt 12pt; border-radius: 10pt; background: ${background}; }
  .figure span { display: block; color: ${textMuted}; font-size: 8.5pt; }
  .figure strong { font-size: 14pt; white-space: nowrap; }
  .unbroken, tr { break-inside: avoid; }
  .donut { display: flex; align-items: center; gap: 28pt; padding: 4pt 12pt; }
  .donut table { flex: 1; }
  .legend { margin: 2pt 0 0; color: ${textMuted}; font-size: 8.5pt; text-align: center; }
  .legend span + span { margin-left: 14pt; }
  table { width: 100%; border-collapse: collapse; }
  th { color: ${textMuted}; font-size: 8.5pt; font-weight: 500; text-align: left; }
  th, td { padding: 4.5pt 6pt; border-bottom: 0.5pt solid ${border}; vertical-align: top; }
  td.text { overflow-wrap: anywhere; min-width: 80pt; }
  td.date { white-space: nowrap; }
  .status { text-align: right; }
  .badge { padding: 1.5pt 5pt; border-radius: 5pt; font-size: 8pt; font-weight: 600; white-space: nowrap; }
  .within { color: ${PRINT_COLORS.success}; background: ${PRINT_COLORS.successSoft}; }
  .warning { color: ${PRINT_COLORS.warning}; background: ${PRINT_COLORS.warningSoft}; }
  .exceeded { color: ${PRINT_COLORS.danger}; background: ${PRINT_COLORS.dangerSoft}; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .dot { display: inline-block; width: 6.5pt; height: 6.5pt; margin-right: 6pt; border-radius: 50%; }
  .empty { margin: 18pt 0 0; padding: 32pt; border: 1pt dashed ${border}; border-radius: 10pt;
    color: ${textMuted}; text-align: center; }
  footer { margin-top: 18pt; color: ${textMuted}; font-size: 8.5pt; text-align: center; break-before: avoid; }
  svg text { fill: ${textMuted}; font-size: 10px; }
`;

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Indic vowel signs and
// kana voicing marks distinguish letters, so they are kept.
const ACCENT_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u064b-\u065f\u0670]/g;
// Characters that Unicode decomposition does not reduce to their base form.
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character)
    .normalize('NFC');
}

/** Folds case, accents and whitespace. Search, name uniqueness and duplicate detection use it. */
export function normalizeText(text: string): string {
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldUnicode(text) : text.toLowerCase();
  return foldedText.replace(/\s+/g, ' ').trim();
}

export function splitSearchTerms(query: string): string[] {
  const terms = normalizeText(query).split(' ');
  return [...new Set(terms)].filter((term) => term !== '');
}

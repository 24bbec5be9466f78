import Fuse from 'fuse.js/basic';

import { splitSearchTerms } from './text';

const MAX_WORD_COUNT = 3000;
const MAX_TERM_COUNT = 6;
// A shorter term is one edit away from unrelated words: "taxi" from "maxi" and "taxes".
const MIN_TERM_LENGTH = 5;
const MAX_TERM_LENGTH = 32;
const MAX_EXTRA_CHARACTER_COUNT = 2;
const WORD_SEPARATOR_PATTERN = /[\s.,;:!?()[\]"/&+#*]+/;
// `threshold` is errors per character. `distance` penalizes a match that starts inside a word.
const FUSE_OPTIONS = { threshold: 0.34, distance: 10, ignoreFieldNorm: true, includeScore: true };

/** The distinct words of `normalizedTexts` in order of appearance, up to MAX_WORD_COUNT. */
export function extractWords(normalizedTexts: readonly string[]): string[] {
  const words = new Set<string>();
  for (const text of normalizedTexts) {
    for (const word of text.split(WORD_SEPARATOR_PATTERN)) {
      if (word !== '' && !/\d/.test(word)) words.add(word);
      if (words.size === MAX_WORD_COUNT) return [...words];
    }
  }
  return [...words];
}

// Fuse counts two swapped characters as two errors, which exceeds the threshold in a short word.
function findTransposedWord(term: string, words: readonly string[]): string | undefined {
  const variants = Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
  return variants.find((variant) => words.includes(variant));
}

function findClosestWord(term: string, words: readonly string[]): string | undefined {
  const candidates = words.filter((word) => word.length >= term.length - MAX_EXTRA_CHARACTER_COUNT);
  const getLengthDifference = (word: string) => Math.abs(word.length - term.length);
  const matches = new Fuse(candidates, FUSE_OPTIONS)
    .search(term)
    .sort(
      (first, second) =>
        (first.score ?? 0) - (second.score ?? 0) ||
        getLengthDifference(first.item) - getLengthDifference(second.item),
    );
  return matches[0]?.item;
}

function isTermCorrectable(term: string): boolean {
  return term.length >= MIN_TERM_LENGTH && term.length <= MAX_TERM_LENGTH && !/\d/.test(term);
}

function correctTerm(term: string, words: readonly string[]): string {
  if (!isTermCorrectable(term) || words.some((word) => word.includes(term))) return term;
  return findTransposedWord(term, words) ?? findClosestWord(term, words) ?? term;
}

export function isSearchCorrectable(searchText: string): boolean {
  const terms = splitSearchTerms(searchText);
  return terms.length <= MAX_TERM_COUNT && terms.some(isTermCorrectable);
}

/** Replaces each unknown term with the closest of `words`. Null when no term changes. */
export function correctSearchText(searchText: string, words: readonly string[]): string | null {
  const terms = splitSearchTerms(searchText);
  const correctedText = terms.map((term) => correctTerm(term, words)).join(' ');
  return correctedText === terms.join(' ') ? null : correctedText;
}

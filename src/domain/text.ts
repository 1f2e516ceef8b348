import latinize from 'latinize';

import { memoize } from './memoize';

const APOSTROPHE_PATTERN = /[‘’‛ʼ`´′]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function normalizeApostrophes(text: string): string {
  return text.replace(APOSTROPHE_PATTERN, "'");
}

/** The form sent to the provider. Case and accents are kept. */
export function cleanSearchText(text: string): string {
  return normalizeApostrophes(collapseWhitespace(text)).normalize('NFC');
}

/** Ignores only case, accents, the kind of apostrophe and repeated spaces. */
export function normalizeText(text: string): string {
  // Printable ASCII, but for the backtick, needs no native normalization call.
  if (/^[ -_a-~]*$/.test(text)) return collapseWhitespace(text).toLowerCase();
  const unaccentedText = cleanSearchText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '');
  // latinize covers the letters that have no decomposition, such as ø and ß.
  return latinize(unaccentedText);
}

function computeFoldedCharacter(character: string): string {
  if (character === '&') return ' and ';
  if (/\s/.test(character)) return ' ';
  if (/['\p{M}]/u.test(normalizeApostrophes(character))) return '';
  if (!/[\p{L}\p{N}]/u.test(character)) return '-';
  // NFKC maps full-width forms and ligatures; ½ and ŀ expand to punctuation.
  return normalizeText(character.normalize('NFKC')).replace(
    /[^\p{L}\p{N}]/gu,
    '',
  );
}

// On Hermes, Unicode normalization is a native call, so each distinct
// character is folded once. ASCII letters, digits and spaces skip the callback.
const foldCharacter = memoize(computeFoldedCharacter);

/**
 * The form that search compares: lowercase letters and digits with no accents
 * or apostrophes, "and" for "&", and "-" for other symbols.
 */
export function foldText(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9 \n-]/gu, foldCharacter);
}

/** The folded words of `text`; none when it has no letter or digit. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[^ \n-]+/g) ?? [];
}

const SORT_KEY_DIGIT_COUNT = 10;

/** Two keys compare with `<` as their names do with `compareNames`. */
export const getSortKey = memoize((name: string) =>
  splitWords(name)
    .join(' ')
    .replace(/\d+/g, digits => digits.padStart(SORT_KEY_DIGIT_COUNT, '0')),
);

/**
 * Alphabetical order in every interface language, with numbers by value. It
 * compares cached keys, since `Intl.Collator` is a native call on Hermes.
 */
export function compareNames(left: string, right: string): number {
  const leftKey = getSortKey(left);
  const rightKey = getSortKey(right);
  if (leftKey === rightKey) return 0;
  return leftKey < rightKey ? -1 : 1;
}

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1);
  // A cut between the halves of a surrogate pair would leave invalid UTF-16.
  return `${prefix.replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Ignores punctuation, and a suffix such as "(2021)". */
export function getInitials(name: string): string {
  const text = collapseWhitespace(name.replace(/ \([^(]*\)$|\p{P}/gu, ''));
  const [firstWord = '', ...otherWords] = text.split(' ');
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Not cryptographic. Label art depends on its values staying the same. */
export function hashText(text: string): number {
  let hash = 0;
  for (const character of text) {
    hash = (hash * 37 + character.charCodeAt(0)) % 1_000_003;
  }
  return hash;
}

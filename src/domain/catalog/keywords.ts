import { memoize } from '../memoize';
import { normalizeApostrophes, splitWords } from '../text';

type KeywordGroup = { keywords: readonly string[] };

const parseKeyword = memoize((keyword: string) =>
  keyword.split(' ').map(term => term.split('|')),
);

/** Also splits at apostrophes and digits: "d’abbaye", "WLP001". */
function getWordSet(text: string): Set<string> {
  const spacedText = normalizeApostrophes(text).replace(/'|\d+/g, ' $& ');
  return new Set(splitWords(spacedText));
}

/**
 * Returns the first group that has a keyword in `text`. A keyword is lowercase
 * ASCII: its space-separated terms must all occur as whole words, in any order,
 * and `|` separates the alternatives of one term.
 */
export function findByKeyword<Group extends KeywordGroup>(
  groups: readonly Group[],
  text: string,
): Group | undefined {
  const words = getWordSet(text);
  const hasKeyword = (keyword: string) =>
    parseKeyword(keyword).every(term => term.some(word => words.has(word)));
  return groups.find(group => group.keywords.some(hasKeyword));
}

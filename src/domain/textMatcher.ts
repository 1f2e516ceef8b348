import { memoize } from './memoize';
import {
  cleanSearchText,
  foldText,
  normalizeApostrophes,
  splitWords,
} from './text';

/** From this length, a word may cross a space and end inside the next word. */
const MIN_UNANCHORED_WORD_LENGTH = 5;

type FieldSelector<Item> = (
  item: Item,
) => readonly (string | number | null | undefined)[];

type SearchFields<Item> = {
  /** At least one typed word must occur in one of these fields. */
  required: FieldSelector<Item>;
  /** The other typed words may occur in these fields instead. */
  optional?: FieldSelector<Item>;
};

type Predicate<Item> = (item: Item) => boolean;

type TextMatcher<Item> = {
  (text: string): Predicate<Item>;
  /** Folds an item's required fields ahead of the first search. */
  indexItem: (item: Item) => void;
};

/** Folded fields, one per line. `compact` has no spaces or punctuation. */
type IndexedText = { folded: string; compact: string };

function createIndex<Item extends object>(
  selectFields: FieldSelector<Item>,
): (item: Item) => IndexedText {
  return memoize<Item, IndexedText>(item => {
    const folded = foldText(selectFields(item).join('\n'));
    const compact = folded.replaceAll(' ', '').replaceAll('-', '');
    return { folded, compact };
  }, new WeakMap());
}

/**
 * Matches `word` across word boundaries, from the start of a word: "uboat" is
 * in "U-Boat", but "ipa" is in neither "Hawaii Pale" nor "I paid".
 */
function createJoinedWordPattern(word: string): RegExp {
  const characters = Array.from(word);
  const acrossPunctuation = characters.join('-*');
  const acrossSpaces = characters.join('[ -]*');
  const pattern =
    word.length >= MIN_UNANCHORED_WORD_LENGTH
      ? acrossSpaces
      : `${acrossPunctuation}|${acrossSpaces}(?![^ \\n-])`;
  return new RegExp(`(?:^|[ \\n-])(?:${pattern})`);
}

function createWordPredicate(word: string): Predicate<IndexedText> {
  const joinedWordPattern = createJoinedWordPattern(word);
  // `compact` rules out most items before the slower regular expression.
  return ({ folded, compact }) =>
    compact.includes(word) &&
    (folded.includes(word) || joinedWordPattern.test(folded));
}

/**
 * Defines a search over the given fields. The result takes the typed text and
 * returns a predicate: every typed word must occur, in any order, whatever the
 * case, accents, punctuation and spacing. Blank text matches every item, and
 * text with no letter or digit matches the required fields literally.
 *
 * Call it once, at module level, and keep items immutable and their identities
 * stable between keystrokes: an item's folded text is cached by identity.
 */
export function defineTextMatcher<Item extends object>({
  required,
  optional,
}: SearchFields<Item>): TextMatcher<Item> {
  const getRequiredText = createIndex(required);
  const getOptionalText = optional && createIndex(optional);

  function createPredicate(text: string): Predicate<Item> {
    const cleanText = cleanSearchText(text);
    if (cleanText === '') return () => true;
    if (splitWords(cleanText.replaceAll('&', '')).length === 0) {
      return item =>
        normalizeApostrophes(required(item).join('\n')).includes(cleanText);
    }

    const wordPredicates = splitWords(cleanText).map(createWordPredicate);
    return item => {
      const requiredText = getRequiredText(item);
      let hasRequiredWord = false;
      for (const hasWord of wordPredicates) {
        if (hasWord(requiredText)) hasRequiredWord = true;
        else if (!getOptionalText || !hasWord(getOptionalText(item))) {
          return false;
        }
      }
      return hasRequiredWord;
    };
  }

  return Object.assign(createPredicate, { indexItem: getRequiredText });
}

export const createNameMatcher = defineTextMatcher<{ name: string }>({
  required: item => [item.name],
});

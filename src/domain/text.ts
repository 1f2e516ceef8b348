import latinize from 'latinize';

const APOSTROPHE_PATTERN = /[‘’‛ʼ`´′]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// A fixed locale keeps catalog order the same in every interface language.
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The form sent to the provider. Case and accents are kept. */
export function cleanSearchText(text: string): string {
  return collapseWhitespace(text)
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFC');
}

/** The form compared on the device: no case, accents or repeated spaces. */
export function normalizeText(text: string): string {
  const unaccentedText = cleanSearchText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '');
  // latinize covers the letters that have no decomposition, such as ø and ß.
  return latinize(unaccentedText);
}

type NamedItem = { name: string };

// Every keystroke matches every loaded name, so each is normalized only once.
const normalizedNames = new WeakMap<NamedItem, string>();

function getNormalizedName(item: NamedItem): string {
  const name = normalizedNames.get(item) ?? normalizeText(item.name);
  normalizedNames.set(item, name);
  return name;
}

export function createNameMatcher(text: string): (item: NamedItem) => boolean {
  const normalizedText = normalizeText(text);
  return item =>
    normalizedText === '' || getNormalizedName(item).includes(normalizedText);
}

/** Returns the first group that has a keyword in `text` as whole words. */
export function findByKeyword<Group extends { keywords: readonly string[] }>(
  groups: readonly Group[],
  text: string,
): Group | undefined {
  const words = ` ${normalizeText(text).replace(/[^a-z0-9]+/g, ' ')} `;
  return groups.find(group =>
    group.keywords.some(keyword => words.includes(` ${keyword} `)),
  );
}

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1);
  // A cut between the halves of a surrogate pair would leave invalid UTF-16.
  return `${prefix.replace(/[\ud800-\udbff]$/, '')}…`;
}

export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = collapseWhitespace(name).split(' ');
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

import { memoize } from '../memoize';
import { normalizeText } from '../text';
import { createNameMatcher } from '../textMatcher';
import { compareTimestamps } from '../timestamp';

const MAX_SUGGESTION_COUNT = 8;

/** A brewery, style or location. `key` ignores case and accents. */
export type KnownValue = { name: string; key: string };

export type ValueUse = { name: string | null; timestamp: string };

// The stable identity lets the text matcher reuse its index.
export const getKnownValue = memoize((name: string): KnownValue => ({
  name,
  key: normalizeText(name),
}));

/** One value per key, in its latest spelling, most recently used first. */
export function listKnownValues(uses: readonly ValueUse[]): KnownValue[] {
  const latestByKey = new Map<string, { name: string; timestamp: string }>();
  for (const { name, timestamp } of uses) {
    if (name === null) continue;
    const { key } = getKnownValue(name);
    if (timestamp >= (latestByKey.get(key)?.timestamp ?? '')) {
      latestByKey.set(key, { name, timestamp });
    }
  }
  return [...latestByKey.values()]
    .reverse()
    .sort((left, right) => compareTimestamps(right.timestamp, left.timestamp))
    .map(({ name }) => getKnownValue(name));
}

export function findKnownValue(
  values: readonly KnownValue[],
  text: string,
): KnownValue | undefined {
  const key = normalizeText(text);
  return values.find(value => value.key === key);
}

/** The values that match `text`. A complete value keeps its alternatives. */
export function suggestValues(
  values: readonly KnownValue[],
  text: string,
): KnownValue[] {
  const selectedValue = findKnownValue(values, text);
  const matches = selectedValue
    ? values
    : values.filter(createNameMatcher(text));
  const suggestions = matches.slice(0, MAX_SUGGESTION_COUNT);
  return selectedValue && !suggestions.includes(selectedValue)
    ? [selectedValue, ...suggestions]
    : suggestions;
}

/**
 * The known spelling of `text`, so that "cellar" is saved as "Cellar". A new
 * spelling of `storedText` is a deliberate correction, and is kept.
 */
export function getKnownSpelling(
  values: readonly KnownValue[],
  text: string | null,
  storedText: string | null = null,
): string | null {
  if (text === null) return null;
  if (storedText && normalizeText(storedText) === normalizeText(text)) {
    return text;
  }
  return findKnownValue(values, text)?.name ?? text;
}

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** ISO timestamps in UTC sort chronologically as plain strings. */
export function compareTimestamps(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Of two items created in the same millisecond, the later one comes first. */
export function sortNewestFirst<Item extends { createdAt: string }>(
  items: Iterable<Item>,
): Item[] {
  return [...items]
    .reverse()
    .sort((left, right) => compareTimestamps(right.createdAt, left.createdAt));
}

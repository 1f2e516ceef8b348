export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** ISO timestamps in UTC sort chronologically as plain strings. */
export function compareTimestamps(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

import { createMemoryStorage } from './memoryStorage';

/** Fixtures stand for data on users' phones. Never edit one to pass a test. */
export function createFixtureStorage(fixture) {
  const items = Object.entries(fixture).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return createMemoryStorage(Object.fromEntries(items));
}

import { createMapStorage } from '../../dev/mapStorage';

/**
 * A `KeyValueStorage` over the `values` map. Each method is a `jest.fn`, so a
 * test can count its calls or make it fail.
 */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map<string, string>(Object.entries(initialValues));
  const methods = Object.entries(createMapStorage(values)).map(
    ([name, method]) => [name, jest.fn(method)],
  );
  return { values, ...Object.fromEntries(methods) };
}

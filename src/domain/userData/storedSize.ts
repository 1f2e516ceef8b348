import { MAX_STORED_VALUE_BYTES } from '../../constants/userData';

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function isTooLargeToStore(json: string): boolean {
  // A UTF-16 unit takes at most 3 bytes, so most values need no encoding.
  if (3 * json.length <= MAX_STORED_VALUE_BYTES) return false;
  return countUtf8Bytes(json) > MAX_STORED_VALUE_BYTES;
}

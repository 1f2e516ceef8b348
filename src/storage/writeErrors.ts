import { MAX_STORED_VALUE_BYTES } from '../constants/userData';

/** SQLite on Android; Cocoa's error 640, ENOSPC and EDQUOT on iOS. */
const STORAGE_FULL_PATTERN = /disk (is )?full|Code=640|no space|quota/i;

/** AsyncStorage passes on only the native error's text. */
export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

export class ValueTooLargeError extends Error {
  constructor(key: string) {
    super(`The value of key ${key} exceeds ${MAX_STORED_VALUE_BYTES} bytes`);
    this.name = 'ValueTooLargeError';
  }
}

export const MIN_REFILL_QUANTITY = 1;
export const MAX_QUANTITY = 99;
export const MAX_RATING = 5;
export const MAX_STOCK_ENTRY_COUNT = 1000;
export const MAX_NOTE_COUNT = 10_000;
/** No write grows a value beyond this. */
export const MAX_STORED_VALUE_BYTES = 1_900_000;
/** Android cannot read back a value that exceeds its 2 MiB cursor window. */
export const MAX_READABLE_VALUE_BYTES = 2_080_000;

// Text limits are in code points.
export const MAX_NAME_LENGTH = 120;
/** Applies to a brewery, a style and a location. */
export const MAX_CUSTOM_TEXT_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;

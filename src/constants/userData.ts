export const MIN_REFILL_QUANTITY = 1;
export const MAX_QUANTITY = 99;
export const MAX_STOCK_ENTRY_COUNT = 1000;
export const MAX_NAME_LENGTH = 120;
export const MAX_CUSTOM_TEXT_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_RATING = 5;

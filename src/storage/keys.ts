export const SETTINGS_KEY = 'hopshelf:settings';
export const STOCK_KEY = 'hopshelf:stock';
export const NOTE_KEY_PREFIX = 'hopshelf:note:';
export const RECOVERY_KEY_PREFIX = 'hopshelf:recovery:';
/** Catalog code writes only keys with this prefix. */
export const CACHE_KEY_PREFIX = 'hopshelf:cache:';

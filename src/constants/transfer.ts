export const MAX_IMPORT_MEGABYTES = 30;
export const MAX_IMPORT_ROW_COUNT = 30_000;

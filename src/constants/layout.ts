export const TAB_BAR_HEIGHT = 68;
export const TAB_BAR_MARGIN = 14;

export const CARD_IMAGE_ASPECT_RATIO = 4 / 5;
export const MIN_CARD_WIDTH = 168;

/** Text and forms stay readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
/** From this font scale, side-by-side content is stacked. */
export const LARGE_FONT_SCALE = 1.5;

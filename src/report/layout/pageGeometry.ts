// Lengths are CSS pixels, 96 to the inch.

export const PAGE_WIDTH_INCHES = 8.5;
/** A little under US Letter's 11 in, so that an engine's rounding never adds a blank page. */
export const PAGE_HEIGHT_INCHES = 10.9;
export const PAGE_WIDTH = PAGE_WIDTH_INCHES * 96;
export const PAGE_MARGIN_X = 48;
export const PAGE_MARGIN_Y = 40;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN_X;
/** Includes the page header. */
export const CONTENT_HEIGHT = Math.floor(PAGE_HEIGHT_INCHES * 96) - 2 * PAGE_MARGIN_Y;

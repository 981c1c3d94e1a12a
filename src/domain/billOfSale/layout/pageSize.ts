const LETTER_WIDTH_POINTS = 612;
const LETTER_HEIGHT_POINTS = 792;
const CSS_PIXELS_PER_POINT = 96 / 72;
/** Absorbs rounding in the print engine, which adds a blank page after a completely full one. */
const RESERVED_HEIGHT_PX = 16;

/** The margin that the printer must apply to each side of the Letter page. */
export const PAGE_MARGIN_POINTS = 36;

export const PAGE_WIDTH_PX = (LETTER_WIDTH_POINTS - 2 * PAGE_MARGIN_POINTS) * CSS_PIXELS_PER_POINT;
export const PAGE_HEIGHT_PX =
  (LETTER_HEIGHT_POINTS - 2 * PAGE_MARGIN_POINTS) * CSS_PIXELS_PER_POINT - RESERVED_HEIGHT_PX;

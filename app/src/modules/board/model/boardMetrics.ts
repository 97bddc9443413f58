export const COLUMN_GAP = 16;

/** The visible part of the next column. Dragging a card over it scrolls the board. */
export const NEXT_COLUMN_VISIBLE_WIDTH = 48;

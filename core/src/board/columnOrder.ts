export const MAX_COLUMN_COUNT = 12;

/** False for the first and last positions, which belong to intake and handed_over. */
export function isMovablePosition(position: number, columnCount: number): boolean {
  return position > 0 && position < columnCount - 1;
}

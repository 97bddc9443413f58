// The functions marked `worklet` also run on the UI thread.
import { DAY_MINUTES, GRID_STEP_MINUTES, type TimeRange } from '@domkrat/core/schedule/schemas';

/** Makes a half-hour cell as tall as the minimum touch target. */
export const HOUR_HEIGHT = 88;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
export const GRID_HEIGHT = 24 * HOUR_HEIGHT;
export const TIME_AXIS_WIDTH = 46;

const BLOCK_GAP = 2;
const AUTO_SCROLL_EDGE_SIZE = 48;
/** In dp per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 0.5;

export interface Point {
  x: number;
  y: number;
}

export interface Placement extends TimeRange {
  columnIndex: number;
}

export interface GridMetrics {
  columnWidth: number;
  columnCount: number;
  /** The visible part of the grid, without the time axis and the header. */
  viewportWidth: number;
  viewportHeight: number;
}

export interface DragState {
  mode: 'move' | 'resize';
  origin: Placement;
  initialScroll: Point;
  /** Relative to the viewport. */
  initialPointer: Point;
  translation: Point;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function isSamePlacement(first: Placement, second: Placement): boolean {
  'worklet';
  return (
    first.columnIndex === second.columnIndex &&
    first.start === second.start &&
    first.end === second.end
  );
}

export function getPlacementFrame(
  { columnIndex, start, end }: Placement,
  { columnWidth }: GridMetrics,
): { left: number; top: number; width: number; height: number } {
  'worklet';
  return {
    left: columnIndex * columnWidth + BLOCK_GAP,
    top: start * MINUTE_HEIGHT + BLOCK_GAP / 2,
    width: columnWidth - 2 * BLOCK_GAP,
    height: Math.max(end - start, GRID_STEP_MINUTES) * MINUTE_HEIGHT - BLOCK_GAP,
  };
}

/** An offset under half a step changes nothing, even when `minutes` is not on the grid. */
function shiftOnGrid(minutes: number, offsetMinutes: number): number {
  'worklet';
  return Math.abs(offsetMinutes) < GRID_STEP_MINUTES / 2
    ? minutes
    : Math.round((minutes + offsetMinutes) / GRID_STEP_MINUTES) * GRID_STEP_MINUTES;
}

/** Returns where the dragged booking would be dropped at the current `scroll` offset. */
export function calculatePlacement(drag: DragState, scroll: Point, grid: GridMetrics): Placement {
  'worklet';
  const { mode, origin, initialScroll, translation } = drag;
  const offsetMinutes = (translation.y + scroll.y - initialScroll.y) / MINUTE_HEIGHT;

  if (mode === 'resize') {
    const end = shiftOnGrid(origin.end, offsetMinutes);
    return { ...origin, end: clampValue(end, origin.start + GRID_STEP_MINUTES, DAY_MINUTES) };
  }

  const duration = origin.end - origin.start;
  const start = clampValue(shiftOnGrid(origin.start, offsetMinutes), 0, DAY_MINUTES - duration);
  const columnOffset = Math.round((translation.x + scroll.x - initialScroll.x) / grid.columnWidth);

  return {
    columnIndex: clampValue(origin.columnIndex + columnOffset, 0, grid.columnCount - 1),
    start,
    end: start + duration,
  };
}

/**
 * Returns the signed scroll speed along one axis, in dp per millisecond. It is zero until the
 * pointer moves towards an edge, so a long press near an edge does not scroll.
 */
export function calculateAutoScrollSpeed(
  initialPosition: number,
  translation: number,
  viewportSize: number,
): number {
  'worklet';
  const position = initialPosition + translation;
  const edgeDistance = translation < 0 ? position : viewportSize - position;
  const edgeDepth = Math.min(AUTO_SCROLL_EDGE_SIZE - edgeDistance, Math.abs(translation));
  const speedFraction = clampValue(edgeDepth / AUTO_SCROLL_EDGE_SIZE, 0, 1) ** 2;

  return Math.sign(translation) * speedFraction * MAX_AUTO_SCROLL_SPEED;
}

import {
  calculateAutoScrollSpeed,
  calculatePlacement,
  HOUR_HEIGHT,
  type DragState,
} from './dragGeometry';

const grid = { columnWidth: 100, columnCount: 3, viewportWidth: 300, viewportHeight: 600 };
const initialScroll = { x: 0, y: 700 };

function calculateDrop(changes: Partial<DragState>, scroll = initialScroll) {
  const drag: DragState = {
    mode: 'move',
    origin: { columnIndex: 0, start: 600, end: 660 },
    initialScroll,
    initialPointer: { x: 50, y: 200 },
    translation: { x: 0, y: 0 },
    ...changes,
  };
  return calculatePlacement(drag, scroll, grid);
}

describe('calculatePlacement', () => {
  it('snaps to the nearest column and quarter hour', () => {
    expect(calculateDrop({ translation: { x: 60, y: 0.3 * HOUR_HEIGHT } })).toEqual({
      columnIndex: 1,
      start: 615,
      end: 675,
    });
  });

  it('adds the distance scrolled during the drag', () => {
    expect(calculateDrop({}, { x: 0, y: 700 + 2 * HOUR_HEIGHT }).start).toBe(720);
  });

  it('clamps to the last column and the end of the day', () => {
    expect(calculateDrop({ translation: { x: 900, y: 9000 } })).toEqual({
      columnIndex: 2,
      start: 1380,
      end: 1440,
    });
  });

  it('keeps an off-grid start after a press without movement', () => {
    expect(calculateDrop({ origin: { columnIndex: 0, start: 610, end: 670 } }).start).toBe(610);
  });

  it('resizes to no less than 15 minutes', () => {
    expect(calculateDrop({ mode: 'resize', translation: { x: 0, y: -500 } }).end).toBe(615);
  });
});

describe('calculateAutoScrollSpeed', () => {
  it('is zero in the middle of the viewport', () => {
    expect(calculateAutoScrollSpeed(200, 100, 600)).toBe(0);
  });

  it('is zero for a stationary press at the edge', () => {
    expect(calculateAutoScrollSpeed(590, 0, 600)).toBe(0);
  });

  it('is negative at the leading edge', () => {
    expect(calculateAutoScrollSpeed(200, -200, 600)).toBe(-0.5);
  });
});

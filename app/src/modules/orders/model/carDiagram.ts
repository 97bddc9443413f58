// The drawing of a car that the screen and the work order share: the top view between the two
// unfolded sides, with the front on the left.
import type { BodyPart } from '@domkrat/core/orders/damageMarks';

export const DIAGRAM_WIDTH = 350;
export const DIAGRAM_HEIGHT = 270;

export interface Shape {
  path: string;
  transform?: string;
}

interface PartShape extends Shape {
  /** The touch target. The part's marks are drawn at its centre. */
  box: { x: number; y: number; width: number; height: number };
}

const MIRROR_TRANSFORM = `translate(0 ${DIAGRAM_HEIGHT}) scale(1 -1)`;
const SIDE_HEIGHT = 78;

function defineTopPart(path: string, x: number, width: number): PartShape {
  return { path, box: { x, y: 88, width, height: 94 } };
}

function defineLeftPart(path: string, x: number, width: number): PartShape {
  return { path, box: { x, y: DIAGRAM_HEIGHT - SIDE_HEIGHT, width, height: SIDE_HEIGHT } };
}

function mirrorPart({ path, box }: PartShape): PartShape {
  return { path, transform: MIRROR_TRANSFORM, box: { ...box, y: 0 } };
}

const FRONT_FENDER = defineLeftPart(
  'M24 246V232Q26 222 44 220L112 214V250H100A22 22 0 0 0 56 250H30Z',
  0,
  112,
);
const FRONT_DOOR = defineLeftPart('M112 214L148 192H184V250H112Z', 112, 72);
const REAR_DOOR = defineLeftPart('M184 192H222L250 214L244 250H184Z', 184, 64);
const REAR_FENDER = defineLeftPart(
  'M222 192L236 193L272 214L318 217Q328 220 328 230L326 250H296A22 22 0 0 0 252 250H244L250 214Z',
  248,
  102,
);

export const PART_SHAPES: Record<BodyPart, PartShape> = {
  front_bumper: defineTopPart('M42 96Q14 98 14 135Q14 172 42 174Z', 2, 48),
  hood: defineTopPart('M46 96L120 92Q102 135 120 178L46 174Z', 50, 58),
  windscreen: defineTopPart('M120 92L152 102Q144 135 152 168L120 178Q102 135 120 92Z', 108, 48),
  roof: defineTopPart('M152 102H220Q224 135 220 168H152Q144 135 152 102Z', 156, 58),
  rear_window: defineTopPart('M220 102L252 93Q264 135 252 177L220 168Q224 135 220 102Z', 214, 46),
  trunk: defineTopPart('M252 93L306 97V173L252 177Q264 135 252 93Z', 260, 45),
  rear_bumper: defineTopPart('M310 97Q338 99 338 135Q338 171 310 173Z', 305, 45),
  front_left_fender: FRONT_FENDER,
  front_left_door: FRONT_DOOR,
  rear_left_door: REAR_DOOR,
  rear_left_fender: REAR_FENDER,
  front_right_fender: mirrorPart(FRONT_FENDER),
  front_right_door: mirrorPart(FRONT_DOOR),
  rear_right_door: mirrorPart(REAR_DOOR),
  rear_right_fender: mirrorPart(REAR_FENDER),
};

const SIDE_DETAILS_PATH = [
  'M125 213L150 197H180V213Z',
  'M188 197H220L240 213H188Z',
  'M61 250a17 17 0 1 0 34 0a17 17 0 1 0 -34 0M70 250a8 8 0 1 0 16 0a8 8 0 1 0 -16 0',
  'M257 250a17 17 0 1 0 34 0a17 17 0 1 0 -34 0M266 250a8 8 0 1 0 16 0a8 8 0 1 0 -16 0',
].join('');

/** The side windows and the wheels, which cannot be marked. */
export const DETAIL_SHAPES: Shape[] = [
  { path: SIDE_DETAILS_PATH },
  { path: SIDE_DETAILS_PATH, transform: MIRROR_TRANSFORM },
];

import { z } from 'zod';

export const BODY_PARTS = [
  'front_bumper',
  'hood',
  'windscreen',
  'roof',
  'rear_window',
  'trunk',
  'rear_bumper',
  'front_left_fender',
  'front_left_door',
  'rear_left_door',
  'rear_left_fender',
  'front_right_fender',
  'front_right_door',
  'rear_right_door',
  'rear_right_fender',
] as const;
export type BodyPart = (typeof BODY_PARTS)[number];

export const DAMAGE_KINDS = ['scratch', 'dent', 'chip', 'crack', 'rust'] as const;
export type DamageKind = (typeof DAMAGE_KINDS)[number];

export const damageMarkSchema = z.object({
  body_part: z.enum(BODY_PARTS),
  kind: z.enum(DAMAGE_KINDS),
});
export type DamageMark = z.output<typeof damageMarkSchema>;

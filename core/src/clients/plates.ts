import { convertLookalikesToCyrillic, CYRILLIC_LOOKALIKES } from '../common/lookalikeLetters';

export const PLATE_FORMATS = ['ru', 'foreign'] as const;
export type PlateFormat = (typeof PLATE_FORMATS)[number];

export interface Plate {
  plate: string;
  plate_format: PlateFormat;
}

const LETTER = `[${CYRILLIC_LOOKALIKES}]`;
const RU_PLATE_PATTERN = new RegExp(`^${LETTER}\\d{3}${LETTER}{2}\\d{2,3}$`);

/** Removes spaces and hyphens and converts to upper case. */
export function compactPlate(text: string): string {
  return text.replace(/[\s\-‐-―]/g, '').toUpperCase();
}

/**
 * Detects the format and returns the stored form: Cyrillic for `ru`, the typed alphabet for
 * `foreign`. A `requestedFormat` of `foreign` skips detection.
 */
export function normalizePlate(text: string, requestedFormat?: PlateFormat): Plate {
  const plate = compactPlate(text);
  const cyrillicPlate = convertLookalikesToCyrillic(plate);

  return requestedFormat !== 'foreign' && RU_PLATE_PATTERN.test(cyrillicPlate)
    ? { plate: cyrillicPlate, plate_format: 'ru' }
    : { plate, plate_format: 'foreign' };
}

/** False for values such as a Japanese frame number, which are saved with a warning. */
export function isStandardVin(vin: string): boolean {
  return /^[A-HJ-NPR-Z0-9]{17}$/.test(vin);
}

/** Returns `changes` with both plate fields normalised when it holds either of them. */
export function normalizePlateChange<Changes extends Partial<Plate>>(
  vehicle: Plate,
  changes: Changes,
): Changes {
  if (changes.plate === undefined && changes.plate_format === undefined) {
    return changes;
  }
  return { ...changes, ...normalizePlate(changes.plate ?? vehicle.plate, changes.plate_format) };
}

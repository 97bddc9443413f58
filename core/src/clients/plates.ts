import { convertLookalikesToCyrillic, CYRILLIC_LOOKALIKES } from '../common/lookalikeLetters';

export const PLATE_FORMATS = ['ru', 'foreign'] as const;
export type PlateFormat = (typeof PLATE_FORMATS)[number];

export interface Plate {
  /** Empty for a vehicle without a plate. */
  plate: string;
  plate_format: PlateFormat;
}

const LETTER = `[${CYRILLIC_LOOKALIKES}]`;
const RU_PLATE_PATTERN = new RegExp(`^${LETTER}\\d{3}${LETTER}{2}\\d{2,3}$`);
const RU_LETTER_INDEXES = [0, 4, 5];
const MIN_USUAL_PLATE_LENGTH = 5;

/** Removes spaces and hyphens and converts to upper case. */
export function compactPlate(text: string): string {
  return text.replace(/[\s\-‐-―]/g, '').toUpperCase();
}

/** Also removes every other separator and «RUS», and converts Latin lookalikes to Cyrillic. */
function compactRussianPlate(text: string): string {
  const characters = text.toUpperCase().replace(/[^\p{L}\d]|RUS|РУС/gu, '');
  return convertLookalikesToCyrillic(characters);
}

/**
 * Detects the format and returns the stored form: Cyrillic for `ru`, the typed alphabet for
 * `foreign`. A `requestedFormat` of `foreign` skips detection.
 */
export function normalizePlate(text: string, requestedFormat?: PlateFormat): Plate {
  const plate = compactPlate(text);
  if (plate === '') {
    return { plate, plate_format: 'ru' };
  }

  const cyrillicPlate = compactRussianPlate(plate);
  return requestedFormat !== 'foreign' && RU_PLATE_PATTERN.test(cyrillicPlate)
    ? { plate: cyrillicPlate, plate_format: 'ru' }
    : { plate, plate_format: 'foreign' };
}

/** Returns the Russian plate that `text` becomes when a mistyped О or 0 is swapped, or null. */
export function suggestRussianPlate(text: string): string | null {
  const typedPlate = compactRussianPlate(text);
  const plate = typedPlate.replace(/[О0]/g, (_character, index: number) =>
    RU_LETTER_INDEXES.includes(index) ? 'О' : '0',
  );

  return plate !== typedPlate && RU_PLATE_PATTERN.test(plate) ? plate : null;
}

/** True for a plate that is not Russian, yet has Cyrillic letters or is too short to be foreign. */
export function isUnusualPlate(text: string): boolean {
  const { plate, plate_format } = normalizePlate(text);

  return (
    plate_format === 'foreign' &&
    (/[А-ЯЁ]/.test(plate) ||
      plate.length < MIN_USUAL_PLATE_LENGTH ||
      suggestRussianPlate(plate) !== null)
  );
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

import Big from 'big.js';

export const UNITS = ['piece', 'hour', 'liter', 'kilogram', 'meter', 'set'] as const;
export type Unit = (typeof UNITS)[number];

export const UNIT_LABELS: Record<Unit, string> = {
  piece: 'шт',
  hour: 'ч',
  liter: 'л',
  kilogram: 'кг',
  meter: 'м',
  set: 'компл',
};

/** Adds signed quantities without floating-point error. */
export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce((sum, qty) => sum.plus(qty), new Big(0)).toNumber();
}

export function subtractQuantity(minuend: number, subtrahend: number): number {
  return new Big(minuend).minus(subtrahend).toNumber();
}

/** The app can receive a unit from a newer server, which gets a generic label. */
export function getUnitLabel(unit: string): string {
  const labels: Partial<Record<string, string>> = UNIT_LABELS;

  return labels[unit] ?? 'ед.';
}

import Big from 'big.js';
import { sum, sumBy } from 'es-toolkit';

export const KOPECKS_PER_ROUBLE = 100;

/** The largest amount that a fiscal register accepts: 99,999,999.99 roubles. */
export const MAX_AMOUNT = 9_999_999_999;

/** Rounds half away from zero to an integer number of kopecks. */
export function roundToKopecks(value: Big): number {
  // Adding 0 converts -0 to 0.
  return value.round(0, Big.roundHalfUp).toNumber() + 0;
}

export function multiplyAmount(amount: number, factor: number): number {
  return roundToKopecks(new Big(amount).times(factor));
}

export function divideAmount(amount: number, divisor: number): number {
  return roundToKopecks(new Big(amount).div(divisor));
}

/** The part of `amount` that belongs to `qty` of `totalQty` units. */
export function prorateAmount(amount: number, qty: number, totalQty: number): number {
  return roundToKopecks(new Big(amount).times(qty).div(totalQty));
}

export function calculatePercentage(amount: number, percent: number): number {
  return roundToKopecks(new Big(amount).times(percent).div(100));
}

export function convertToRoubles(kopecks: number): number {
  return kopecks / KOPECKS_PER_ROUBLE;
}

/** The result is fractional when `roubles` has more than 2 decimals, which money schemas reject. */
export function convertToKopecks(roubles: number): number {
  return new Big(roubles).times(KOPECKS_PER_ROUBLE).toNumber();
}

/**
 * Distributes a non-negative `amount` in proportion to integer `weights` by largest remainder.
 * Ties go to the earlier element, and the shares sum exactly to `amount`.
 */
export function distributeAmount(amount: number, weights: readonly number[]): number[] {
  if (amount === 0) {
    return weights.map(() => 0);
  }

  const weightSum = BigInt(sum(weights));
  if (weightSum === 0n) {
    throw new RangeError(`Cannot distribute amount ${amount}: weights sum to 0`);
  }

  const shares = weights.map((weight) => {
    const product = BigInt(amount) * BigInt(weight);
    return { value: Number(product / weightSum), remainder: Number(product % weightSum) };
  });

  const undistributedAmount = amount - sumBy(shares, (share) => share.value);
  const sharesByRemainder = shares
    .map((share, index) => ({ share, index }))
    .sort((a, b) => b.share.remainder - a.share.remainder || a.index - b.index);
  for (const { share } of sharesByRemainder.slice(0, undistributedAmount)) {
    share.value += 1;
  }

  return shares.map((share) => share.value);
}

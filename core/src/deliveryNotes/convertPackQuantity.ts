import Big from 'big.js';

/** Returns the quantity that the same number of packs has at `newPackSize`. */
export function convertPackQuantity(qty: number, packSize: number, newPackSize: number): number {
  return new Big(qty).times(newPackSize).div(packSize).round(3).toNumber();
}

import { qtySchema } from '@domkrat/core/common/fieldSchemas';
import { subtractQuantity } from '@domkrat/core/common/quantity';
import type { StocktakeLine } from '@domkrat/core/stock/stocktakeSchemas';

/** A line of an unposted stocktake, as it is stored. */
export interface DraftCount {
  item_id: string;
  /** The value of the field: null when it is empty and NaN when it is not a number. */
  counted_qty: number | null;
  counted_at: string;
  /** The quantity that the phone showed at `counted_at`. */
  expected_qty: number;
  /** True when stock moved between two scans, so that the count rests on an assumption. */
  is_recount_advised?: boolean;
}

/** `difference_qty` is the phone's estimate, which the server does not receive. */
export type PostedCount = Pick<
  StocktakeLine,
  'item_id' | 'counted_qty' | 'counted_at' | 'difference_qty'
>;

export function getCountError({ counted_qty }: DraftCount): string | undefined {
  return qtySchema.nullable().safeParse(counted_qty).error?.issues[0]?.message;
}

/** Returns undefined for an empty or invalid field. An empty field is never a count of 0. */
export function convertToPostedCount(count: DraftCount): PostedCount | undefined {
  const { item_id, counted_qty, counted_at, expected_qty } = count;
  if (counted_qty === null || getCountError(count)) {
    return undefined;
  }

  const difference_qty = subtractQuantity(counted_qty, expected_qty);
  return { item_id, counted_qty, counted_at, difference_qty };
}

export function convertToDraftCount({ difference_qty, ...count }: PostedCount): DraftCount {
  return { ...count, expected_qty: subtractQuantity(count.counted_qty, difference_qty) };
}

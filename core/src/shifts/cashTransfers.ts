import { CASH_TRANSFER_KINDS, type CashCollection } from './schemas';

/** A reversal has the kind of the reversed movement and the opposite sign. */
export function isCashReversal({ kind, amount }: CashCollection): boolean {
  return kind === 'deposit' ? amount > 0 : amount < 0;
}

/**
 * True for a collection or a deposit that none of `shiftCollections` reverses. The other kinds are
 * reversed with their payout, supplier payment or expense.
 */
export function isReversibleTransfer(
  collection: CashCollection,
  shiftCollections: readonly CashCollection[],
): boolean {
  return (
    CASH_TRANSFER_KINDS.some((kind) => kind === collection.kind) &&
    !isCashReversal(collection) &&
    !shiftCollections.some(({ ref_id }) => ref_id === collection.id)
  );
}

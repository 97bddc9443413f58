import {
  CASH_TRANSFER_KINDS,
  type CashCollection,
  type CashCollectionKind,
  type CashTransferKind,
} from './schemas';

export function isCashTransferKind(kind: CashCollectionKind): kind is CashTransferKind {
  return CASH_TRANSFER_KINDS.some((transferKind) => transferKind === kind);
}

/** A reversal has the kind of the reversed movement and the opposite sign. */
export function isCashReversal({ kind, amount }: Pick<CashCollection, 'kind' | 'amount'>): boolean {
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
    isCashTransferKind(collection.kind) &&
    !isCashReversal(collection) &&
    !shiftCollections.some(({ ref_id }) => ref_id === collection.id)
  );
}

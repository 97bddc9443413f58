import { isCashReversal, isCashTransferKind } from '@domkrat/core/shifts/cashTransfers';
import type { CashCollectionKind } from '@domkrat/core/shifts/schemas';
import { sumBy } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { cashCollections, type CashShiftRow } from '../../database/schema/shifts';
import { createFiscalDocument } from '../fiscal/createFiscalDocument';
import { assertCashAvailable } from './cashBalance';
import { getOpenShift } from './queries';

interface NewCashCollection {
  id?: string;
  kind: CashCollectionKind;
  /** Positive when cash leaves the till; negative for a deposit or a reversal. */
  amount: number;
  ref_id?: string;
  /** Visible to everyone who may see the shift's amounts. */
  comment?: string;
}

const TRANSFER_ACTIONS = {
  collection: { recorded: 'cash.collected', reversed: 'cash.collection_reversed' },
  deposit: { recorded: 'cash.deposited', reversed: 'cash.deposit_reversed' },
};

/** The other kinds are audited with their payout, supplier payment or expense. */
function auditCashTransfer(
  context: WriteContext,
  shift: CashShiftRow,
  collection: NewCashCollection,
): void {
  const { kind, amount, comment } = collection;

  if (isCashTransferKind(kind)) {
    context.auditEvents.push({
      action: TRANSFER_ACTIONS[kind][isCashReversal(collection) ? 'reversed' : 'recorded'],
      entity_id: shift.id,
      details: { number: shift.number, amount: Math.abs(amount), comment },
    });
  }
}

/**
 * The only writer of `cash_collections`: movements of till cash other than a client's payment.
 * Each joins the open shift and gets a fiscal document. The till must hold their net outflow.
 */
export async function recordCashCollections(
  context: WriteContext,
  collections: readonly NewCashCollection[],
): Promise<void> {
  if (collections.length === 0) {
    return;
  }

  const shift = await getOpenShift(context);
  const netOutflow = sumBy(collections, (collection) => collection.amount);
  await assertCashAvailable(context, shift, netOutflow);

  await context.database.insert(cashCollections).values(
    collections.map((collection) => ({
      ...collection,
      org_id: context.organisation.id,
      shift_id: shift.id,
      created_by: context.employee.id,
      at: context.now,
    })),
  );

  for (const collection of collections) {
    await createFiscalDocument(context, {
      kind: collection.amount > 0 ? 'cash_out' : 'cash_in',
      shift_id: shift.id,
      amount: Math.abs(collection.amount),
    });
    auditCashTransfer(context, shift, collection);
  }
}

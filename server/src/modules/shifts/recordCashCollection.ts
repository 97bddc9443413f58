import type { CashCollectionKind } from '@domkrat/core/shifts/schemas';
import type { WriteContext } from '../../context';
import { cashCollections } from '../../database/schema/shifts';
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

/** Records a movement of till cash other than a client's payment, with its fiscal document. */
export async function recordCashCollection(
  context: WriteContext,
  collection: NewCashCollection,
): Promise<void> {
  const shift = await getOpenShift(context);
  await assertCashAvailable(context, shift, collection.amount);

  await context.database.insert(cashCollections).values({
    ...collection,
    org_id: context.organisation.id,
    shift_id: shift.id,
    created_by: context.employee.id,
    at: context.now,
  });
  await createFiscalDocument(context, {
    kind: collection.amount > 0 ? 'cash_out' : 'cash_in',
    shift_id: shift.id,
    amount: Math.abs(collection.amount),
  });
}

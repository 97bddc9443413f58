import type { LoyaltyEntryKind } from '@domkrat/core/payments/schemas';
import type { TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { loyaltyEntries } from '../../database/schema/payments';
import { addToClientBalances } from './clientWrites';

interface NewLoyaltyEntry {
  client_id: string | null;
  order_id: string | null;
  kind: LoyaltyEntryKind;
  /** Signed: negative when the balance decreases. */
  points: number;
  earn_pct?: number;
  reason?: string;
}

/** The only writer of `loyalty_entries` and `loyalty_points`. It skips an entry without points or a client. */
export async function recordLoyaltyEntries(
  context: TenantWriteContext,
  entries: readonly NewLoyaltyEntry[],
): Promise<void> {
  const rows = entries.flatMap(({ client_id, ...entry }) =>
    client_id && entry.points !== 0 ? [{ ...entry, client_id, created_at: context.now }] : [],
  );

  await insertRows(context, loyaltyEntries, rows);
  await addToClientBalances(
    context,
    'loyalty_points',
    rows.map(({ client_id, points }) => ({ client_id, amount: points })),
  );
}

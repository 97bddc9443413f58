import { and, eq } from 'drizzle-orm';
import type { TenantWriteContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { unmatchedReceipts, type UnmatchedReceiptRow } from '../../../database/schema/fiscal';
import {
  listEmployeeIdsWithPermission,
  notifyEmployees,
} from '../../notifications/notifyEmployees';
import { matchReceiptStatus } from './queries';

type ReceiptKey = Pick<UnmatchedReceiptRow, 'fn_number' | 'document_number'>;

/** Only the first of the open receipts causes a notification. */
export async function insertUnmatchedReceipt(
  context: TenantWriteContext,
  receipt: ReceiptKey & Pick<UnmatchedReceiptRow, 'fiscal_details'>,
): Promise<void> {
  const { database, organisation, now } = context;
  const openCount = await database.$count(unmatchedReceipts, matchReceiptStatus(context, 'open'));
  const { rowCount } = await database
    .insert(unmatchedReceipts)
    .values({ ...receipt, org_id: organisation.id, created_at: now })
    .onConflictDoNothing();

  if (rowCount === 1 && openCount === 0) {
    await notifyEmployees(
      context,
      await listEmployeeIdsWithPermission(context, 'settings.manage'),
      {
        kind: 'receipt_failed',
        title: 'На кассе есть чеки без оплаты',
        body: 'Касса их пробила, а в «Домкрате» таких оплат нет. Проверьте список.',
        screen_path: 'unmatched-receipts',
      },
    );
  }
}

/** Does nothing for a receipt that is not listed. */
export async function saveUnmatchedStatus(
  context: TenantWriteContext,
  { fn_number, document_number }: ReceiptKey,
  status: UnmatchedReceiptRow['status'],
  dismissal_reason: string | null = null,
): Promise<void> {
  await context.database
    .update(unmatchedReceipts)
    .set({ status, dismissal_reason })
    .where(
      and(
        matchTenant(context, unmatchedReceipts),
        eq(unmatchedReceipts.fn_number, fn_number),
        eq(unmatchedReceipts.document_number, document_number),
      ),
    );
}

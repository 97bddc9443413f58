import { SECOND_MS } from '@domkrat/core/common/localTime';
import { and, eq } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { fiscalDocuments } from '../../database/schema/fiscal';
import { waitUntil } from '../../writes/waitUntil';

const Z_REPORT_TIMEOUT_MS = 5 * SECOND_MS;

/** Resolves when the shift's Z report is registered, failed or skipped, or after the timeout. */
export function waitForZReport(context: TenantContext, shiftId: string): Promise<void> {
  const matchPendingReport = and(
    matchTenant(context, fiscalDocuments),
    eq(fiscalDocuments.shift_id, shiftId),
    eq(fiscalDocuments.kind, 'z_report'),
    eq(fiscalDocuments.status, 'pending'),
  );

  return waitUntil(
    context,
    Z_REPORT_TIMEOUT_MS,
    async () => (await context.database.$count(fiscalDocuments, matchPendingReport)) === 0,
  );
}

import { formatMoney } from '@domkrat/core/common/numberFormat';
import { describeFailure, type FailureReason } from '@domkrat/core/fiscal/failureReasons';
import { RECEIPT_KINDS } from '@domkrat/core/fiscal/schemas';
import type { Notification } from '@domkrat/core/notifications/schemas';
import { and, eq, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { matchAny } from '../../../database/conditions';
import { getRowById } from '../../../database/rowsById';
import { fiscalDocuments, type FiscalDocumentRow } from '../../../database/schema/fiscal';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import {
  failDocuments,
  matchQueuedDocuments,
  requeueRetryableDocuments,
  type Failure,
} from '../../fiscal/documentQueue';
import {
  listEmployeeIdsWithPermission,
  notifyEmployees,
} from '../../notifications/notifyEmployees';
import { reportIntegrationStatus } from '../../organisations/integrations';
import { postponeFollowUps } from './attempts';

/** Notifies the author of `document` and everyone who may operate the till. */
export async function notifyCashiers(
  context: TenantWriteContext,
  document: FiscalDocumentRow,
  content: Pick<Notification, 'title' | 'body' | 'screen_path'>,
): Promise<void> {
  await notifyEmployees(
    context,
    [document.created_by, ...(await listEmployeeIdsWithPermission(context, 'till.operate'))],
    { ...content, kind: 'receipt_failed' },
  );
}

/** Notifies about the first failure of a receipt or a Z report, unless another waits for `reason`. */
async function notifyAboutFirstFailure(
  context: TenantWriteContext,
  condition: SQL | undefined,
  reason: FailureReason,
): Promise<void> {
  const matchReportedKinds = matchQueuedDocuments(
    context,
    matchAny(fiscalDocuments.kind, [...RECEIPT_KINDS, 'z_report']),
  );
  const [document] = await context.database
    .select()
    .from(fiscalDocuments)
    .where(and(matchReportedKinds, condition, eq(fiscalDocuments.failure_count, 0)))
    .orderBy(fiscalDocuments.sequence)
    .limit(1);
  if (!document) {
    return;
  }

  const reportedCount = await context.database.$count(
    fiscalDocuments,
    and(matchReportedKinds, eq(fiscalDocuments.failure_reason, reason)),
  );
  if (reportedCount > 0) {
    return;
  }

  const isReport = document.kind === 'z_report';
  await notifyCashiers(context, document, {
    title: isReport ? 'Z-отчёт не снят' : `Чек на ${formatMoney(document.amount)} не пробит`,
    body: describeFailure(reason),
    screen_path: isReport ? 'shift' : 'unresolved-receipts',
  });
}

/** Fails the whole queue. A document that is not due and has this reason keeps its schedule. */
export async function recordRegisterFailure(
  tenantContext: TenantContext,
  failure: Failure,
): Promise<void> {
  await runTenantWrite(tenantContext.services, tenantContext.organisation.id, async (context) => {
    const condition = or(
      lte(fiscalDocuments.next_attempt_at, context.now),
      sql`${fiscalDocuments.failure_reason} is distinct from ${failure.reason}`,
    );
    await notifyAboutFirstFailure(context, condition, failure.reason);
    await failDocuments(context, condition, failure);
    await postponeFollowUps(context);
  });

  await reportIntegrationStatus(tenantContext, 'fiscal_register', failure.reason);
}

/** Fails `document` and the rest of its order. The register works, so other documents continue. */
export function recordContentRejection(
  { services, organisation }: TenantContext,
  document: FiscalDocumentRow,
  failure: Failure,
): Promise<void> {
  return runTenantWrite(services, organisation.id, async (context) => {
    // An employee has removed the cause since the worker read the document.
    const { content, is_confirmed_new } = await getRowById(context, fiscalDocuments, document.id);
    if (!isEqual(content, document.content) || is_confirmed_new !== document.is_confirmed_new) {
      return;
    }

    const matchDocument = eq(fiscalDocuments.id, document.id);
    await notifyAboutFirstFailure(context, matchDocument, failure.reason);
    await failDocuments(context, matchDocument, failure);

    if (document.order_id) {
      await failDocuments(
        context,
        and(eq(fiscalDocuments.order_id, document.order_id), ne(fiscalDocuments.id, document.id)),
        { reason: 'earlier_receipt_rejected', detail: null },
      );
    }

    await requeueRetryableDocuments(context);
  });
}

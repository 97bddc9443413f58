import type { TenantContext } from '../../../context';
import { loadTenantContext } from '../../../database/organisationQueries';
import type { FiscalAttemptRow } from '../../../database/schema/fiscal';
import type { RegisterClient } from '../../../integrations/fiscalRegister/registerClient';
import { RegisterError } from '../../../integrations/fiscalRegister/registerErrors';
import type { Services } from '../../../services';
import { isDue, listQueuedDocuments, selectNextDocument } from '../../fiscal/documentQueue';
import { getFiscalDocument } from '../../fiscal/queries';
import { reportIntegrationStatus } from '../../organisations/integrations';
import { findRegister, requireRegister } from '../registerConnection';
import { abandonAttempt, resumeAttempt, sendAttempt, type AttemptOutcome } from './attemptOutcome';
import { findLastAttempt } from './attempts';
import { continuePrinting } from './continuePrinting';
import { prepareAttempt } from './prepareAttempt';
import { recordRegisterFailure } from './recordFailure';
import { recordOutcome } from './recordOutcome';
import { skipObsoleteDocuments } from './skipObsoleteDocuments';

/** Bounds one job, so that a shutdown does not wait for a long backlog. */
const MAX_STEP_COUNT = 50;

type StepResult = 'continue' | 'stop';

async function applyOutcome(
  context: TenantContext,
  attempt: FiscalAttemptRow,
  outcome: AttemptOutcome,
): Promise<StepResult> {
  await recordOutcome(context, attempt, outcome);
  await reportIntegrationStatus(context, 'fiscal_register', null);
  return outcome.type === 'running' ? 'stop' : 'continue';
}

async function resolveUnknownAttempt(
  context: TenantContext,
  register: RegisterClient,
  attempt: FiscalAttemptRow,
): Promise<StepResult> {
  const document = await getFiscalDocument(context, attempt.document_id);
  const outcome = document.resolved_by
    ? await abandonAttempt(register, attempt)
    : await resumeAttempt(register, attempt);

  return applyOutcome(context, attempt, outcome);
}

async function sendDocument(
  context: TenantContext,
  register: RegisterClient,
  documentId: string,
  lastAttempt: FiscalAttemptRow | undefined,
): Promise<StepResult> {
  const attempt = await prepareAttempt(context, register, documentId, lastAttempt);
  if (attempt) {
    return applyOutcome(context, attempt, await sendAttempt(register, attempt));
  }

  await reportIntegrationStatus(context, 'fiscal_register', null);
  return 'continue';
}

async function runQueueStep(context: TenantContext): Promise<StepResult> {
  // Read first: `insertNextAttempt` then proves that no task was sent since any later read.
  const lastAttempt = await findLastAttempt(context);
  const queue = await listQueuedDocuments(context);
  const nextDocument = selectNextDocument(queue, context.now);
  if (!nextDocument && !isDue(lastAttempt?.follow_up_at, context.now)) {
    return 'stop';
  }

  const configuredRegister = await findRegister(context);
  const unknownAttempt = lastAttempt?.status === 'unknown' ? lastAttempt : undefined;
  const unsentDocuments = queue.filter((document) => document.id !== unknownAttempt?.document_id);
  if ((await skipObsoleteDocuments(context, unsentDocuments, !!configuredRegister)) > 0) {
    return 'continue';
  }

  const register = requireRegister(configuredRegister);
  if (unknownAttempt) {
    return resolveUnknownAttempt(context, register, unknownAttempt);
  }
  if (lastAttempt?.is_print_pending) {
    await continuePrinting(context, register, lastAttempt);
    await reportIntegrationStatus(context, 'fiscal_register', null);
    return 'continue';
  }
  return nextDocument ? sendDocument(context, register, nextDocument.id, lastAttempt) : 'stop';
}

/**
 * Sends the organisation's due documents, one task at a time. Each step starts from the database,
 * so any number of runs may overlap, and any of them may be killed.
 */
export async function processFiscalQueue(services: Services, orgId: string): Promise<void> {
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    const context = await loadTenantContext(services, orgId);

    try {
      if ((await runQueueStep(context)) === 'stop') {
        return;
      }
    } catch (error) {
      if (error instanceof RegisterError) {
        services.logger.info({ error, org_id: orgId }, 'Fiscal register call failed');
        return recordRegisterFailure(context, error);
      }
      throw error;
    }
  }
}

import { ApiError } from '@domkrat/app/api/ApiError';
import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import { assertStockInvariants } from '../support/stockInvariants';
import { OPERATIONS } from './operations';
import { OFFLINE_ROLES, reconnectPhone } from './operations/network';
import { repairRegister } from './operations/register';
import { NoCandidateError } from './random';
import type { Shop } from './shop';
import { createOfflineStep, createOnlineStep } from './step';

const STEP_DURATION_MS = 5 * MINUTE_MS;
const OFFLINE_PERCENT = 50;
const REMAINING_OPERATION_PERCENT = 30;
const MAX_EXTRA_STEP_COUNT = 500;

const WEIGHTED_NAMES = Object.entries(OPERATIONS).flatMap(([name, { weight = 1 }]) =>
  Array<string>(weight).fill(name),
);

export interface SequenceLog {
  /** An `outcome` is `succeeded`, `queued` or the code of a refusal. */
  steps: { name: string; role: string; outcome: string }[];
  acceptedRequests: { method: string; path: string }[];
}

export function listUnsuccessfulOperations({ steps }: SequenceLog) {
  const successfulSteps = steps.filter(({ outcome }) => outcome === 'succeeded');
  const successfulNames = new Set(successfulSteps.map(({ name }) => name));

  return Object.keys(OPERATIONS).filter((name) => !successfulNames.has(name));
}

async function pullChanges({ actors }: Shop) {
  const { phone } = actors.director;
  await phone.refreshCache();
  if (phone.getState().syncError) throw phone.getState().syncError;
}

async function runStep(shop: Shop, log: SequenceLog, name: string, prefersOffline: boolean) {
  const { roles, worksOffline, expectedCodes = [], run } = OPERATIONS[name];
  const role = shop.random.pickElement(roles);
  const isOffline = prefersOffline && worksOffline && OFFLINE_ROLES.includes(role);
  let outcome = isOffline ? 'queued' : 'succeeded';

  try {
    await run(
      isOffline
        ? createOfflineStep(shop, role)
        : createOnlineStep(shop, role, (request) => log.acceptedRequests.push(request)),
    );
    // The next movement of an item recalculates its totals, which would hide a violation.
    await assertStockInvariants(shop.server, shop.orgId);
  } catch (error) {
    if (error instanceof NoCandidateError) return;
    if (!(error instanceof ApiError && expectedCodes.includes(error.code))) {
      throw new Error(`Step ${log.steps.length}, ${name} by ${role}, failed`, { cause: error });
    }
    outcome = error.code;
  }

  log.steps.push({ name, role, outcome });
  if (!isOffline) await pullChanges(shop);
  advanceClock(shop);
}

function advanceClock({ clock, server }: Shop) {
  clock.now = addMilliseconds(clock.now, STEP_DURATION_MS);
  server.clock.setTime(clock.now);
}

/** Delivers what is still in an outbox or in the register's queue. */
async function finishPendingWork(shop: Shop) {
  for (const role of OFFLINE_ROLES) {
    await reconnectPhone(shop.actors[role].phone);
  }
  await repairRegister(shop);
  advanceClock(shop);
  await shop.server.setTime(shop.clock.now);
  await pullChanges(shop);
}

/** Runs `minStepCount` steps, and then continues until every operation has succeeded once. */
export async function runSequence(shop: Shop, minStepCount: number) {
  const { random } = shop;
  const log: SequenceLog = { steps: [], acceptedRequests: [] };
  advanceClock(shop);

  while (log.steps.length < minStepCount + MAX_EXTRA_STEP_COUNT) {
    const remainingNames = listUnsuccessfulOperations(log);
    if (remainingNames.length === 0 && log.steps.length >= minStepCount) break;

    if (remainingNames.length > 0 && random.drawBoolean(REMAINING_OPERATION_PERCENT)) {
      await runStep(shop, log, random.pickElement(remainingNames), false);
    } else {
      await runStep(
        shop,
        log,
        random.pickElement(WEIGHTED_NAMES),
        random.drawBoolean(OFFLINE_PERCENT),
      );
    }
  }

  await finishPendingWork(shop);
  return log;
}

import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import { noop } from 'es-toolkit';
import type { RegisterClient, TaskResult } from './registerClient';
import { convertDriverError, RegisterError } from './registerErrors';
import type { RepeatableTask } from './tasks';

const MIN_POLL_INTERVAL_MS = 25;
const MAX_POLL_INTERVAL_MS = 200;
const REPEATABLE_TASK_TIMEOUT_MS = 6 * SECOND_MS;

export function isTaskRunning(result: TaskResult | null): boolean {
  return result?.status === 'wait' || result?.status === 'inProgress';
}

/** Polls while the task is queued or executing, and returns the last result read. */
export async function waitForTaskResult(
  register: RegisterClient,
  requestId: string,
  timeoutMs: number,
): Promise<TaskResult | null> {
  const deadline = performance.now() + timeoutMs;
  let intervalMs = MIN_POLL_INTERVAL_MS;
  let result = await register.findTaskResult(requestId);

  while (isTaskRunning(result) && performance.now() < deadline) {
    await delay(intervalMs);
    intervalMs = Math.min(intervalMs * 2, MAX_POLL_INTERVAL_MS);
    result = await register.findTaskResult(requestId);
  }

  return result;
}

/** Returns the task's `result`, or throws a `RegisterError`. */
export async function runRepeatableTask(
  register: RegisterClient,
  task: RepeatableTask,
  extraTimeoutMs = 0,
): Promise<unknown> {
  const requestId = randomUUID();
  // A failed POST may have been delivered, so only the poll decides the outcome.
  await register.submitTask(requestId, task).catch(noop);

  const timeoutMs = REPEATABLE_TASK_TIMEOUT_MS + extraTimeoutMs;
  const taskResult = await waitForTaskResult(register, requestId, timeoutMs);
  if (!taskResult || isTaskRunning(taskResult)) {
    await register.cancelTask(requestId);
    throw new RegisterError('register_busy', `Task ${task.type} did not finish`);
  }
  if (taskResult.status !== 'ready') {
    throw convertDriverError(taskResult.error);
  }

  return taskResult.result;
}

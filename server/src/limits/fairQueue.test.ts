import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createFairQueue } from './fairQueue';
import { DEFAULT_LIMITS } from './limits';

function createQueue(organisation_file_tasks = 6) {
  return createFairQueue({ ...DEFAULT_LIMITS, organisation_file_tasks }, 'organisation_file_tasks');
}

function waitForever() {
  return new Promise<never>(() => undefined);
}

describe('createFairQueue', () => {
  it('serves organisations round-robin', async () => {
    const queue = createQueue();
    const startOrder: string[] = [];

    await Promise.all(
      ['a', 'a', 'a', 'b', 'b', 'c'].map((orgId) =>
        queue.runTask(orgId, () => setImmediate(startOrder.push(orgId))),
      ),
    );

    expect(startOrder).toEqual(['a', 'b', 'c', 'a', 'b', 'a']);
  });

  it('runs a task while the tasks of another organisation hang', async () => {
    const queue = createQueue();
    void queue.runTask('a', waitForever);
    void queue.runTask('a', waitForever);

    expect(await queue.runTask('b', () => Promise.resolve('done'))).toBe('done');
  });

  it('refuses a task over the length limit', async () => {
    const queue = createQueue(1);
    void queue.runTask('a', waitForever);

    await expect(queue.runTask('a', waitForever)).rejects.toMatchObject({ status: 429 });
  });
});

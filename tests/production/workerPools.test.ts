import { randomUUID } from 'node:crypto';
import { enqueueJob } from '@domkrat/server/jobs/job';
import { startJobRunner } from '@domkrat/server/jobs/jobRunner';
import { startPeriodicTasks } from '@domkrat/server/jobs/periodicTasks';
import { createMetrics } from '@domkrat/server/metrics';
import { range, Semaphore } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createMessagingOrganisation,
  createReadyOrder,
  listClientMessages,
} from '../support/messageFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
const { services } = server;
const { registry } = createMetrics(services);

function addJob(name: string, jobKey?: string) {
  const context = { database: services.database, organisation: { id: randomUUID() } };
  return enqueueJob(context, { name }, null, { jobKey });
}

function failTask() {
  return Promise.reject(new Error('Expected failure'));
}

/** Makes the server's HTTP requests time out when the test ends, and not after a real duration. */
function deferRequestTimeouts() {
  const controller = new AbortController();
  const timeoutSpy = vi
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(() => AbortSignal.any([controller.signal]));

  onTestFinished(() => {
    timeoutSpy.mockRestore();
    controller.abort();
  });
}

async function prepareMessage(messengerMode: string) {
  const { director, whatsapp } = await createMessagingOrganisation(server);
  const order = await createReadyOrder(director);
  whatsapp.account.mode = messengerMode;

  return {
    queueMessage: () => requireData(director.post(`/orders/${order.id}/notify-ready`)),
    getStatus: async () => (await listClientMessages(director, order))[0].status,
  };
}

describe('worker pools', () => {
  it('run a receipt job while message jobs occupy every worker', async () => {
    const semaphore = new Semaphore(1);
    await semaphore.acquire();
    const runReceiptJob = vi.fn();
    const runner = await startJobRunner(services, [
      { name: 'receipt', workerPool: 'receipts', run: runReceiptJob },
      {
        name: 'message',
        workerPool: 'messages',
        run: () => semaphore.acquire().then(() => semaphore.release()),
      },
    ]);
    onTestFinished(() => {
      semaphore.release();
      return runner.stop();
    });

    await Promise.all(range(100).map(() => addJob('message')));
    await addJob('receipt');

    await expect.poll(() => runReceiptJob.mock.calls).toHaveLength(1);
  });

  it('keep the position of a job that is enqueued again', async () => {
    for (const key of ['first', 'second', 'first']) {
      await addJob('unhandled', key);
    }

    const { rows } = await services.pool.query(
      `select key from graphile_worker.jobs where task_identifier = 'unhandled' order by run_at`,
    );

    expect(rows).toEqual([{ key: 'first' }, { key: 'second' }]);
  });

  it('send a message while WhatsApp hangs for 30 other organisations', async () => {
    deferRequestTimeouts();
    const hangingMessages = await Promise.all(range(30).map(() => prepareMessage('no_response')));
    const message = await prepareMessage('working');
    await Promise.all(hangingMessages.map(({ queueMessage }) => queueMessage()));

    await message.queueMessage();

    await expect.poll(message.getStatus).toBe('sent');
    expect(await Promise.all(hangingMessages.map(({ getStatus }) => getStatus()))).toEqual(
      Array(30).fill('queued'),
    );
  });
});

describe('domkrat_task_failures_total', () => {
  it('counts a failed job', async () => {
    const runner = await startJobRunner(services, [{ name: 'failing_job', run: failTask }]);
    onTestFinished(runner.stop);

    await addJob('failing_job');

    await expect.poll(() => registry.metrics()).toContain('_total{task="failing_job"} ');
  });

  it('counts a failed periodic task', async () => {
    const task = { name: 'failing_task', intervalMs: 60_000, run: failTask };

    await startPeriodicTasks(services, [task]).stop();

    expect(await registry.metrics()).toContain(
      'domkrat_task_failures_total{task="failing_task"} 1',
    );
  });
});

import { randomUUID } from 'node:crypto';
import { startJobRunner } from '@domkrat/server/jobs/jobRunner';
import { createQueueLogger } from '@domkrat/server/jobs/queueLogger';
import { run } from 'graphile-worker';
import { Client } from 'pg';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
const { pool, logger } = server.services;

let jobName: string;
beforeEach(() => {
  jobName = `test_job_${randomUUID().slice(0, 8)}`;
});

function addJob(label: string, queueName: string | null) {
  return pool.query('select from graphile_worker.add_job($1, $2, $3)', [
    jobName,
    { label },
    queueName,
  ]);
}

/** A handler that records the label of each job and returns only after `finishJobs`. */
function createBlockingHandler() {
  const labels: string[] = [];
  let finishJobs;
  const completion = new Promise<void>((resolve) => {
    finishJobs = resolve;
  });

  return {
    labels,
    finishJobs,
    handleJob({ label }) {
      labels.push(label);
      return completion;
    },
  };
}

async function startRunner() {
  const handler = createBlockingHandler();
  const runner = await startJobRunner(server.services, [
    { name: jobName, run: (_services, payload) => handler.handleJob(payload) },
  ]);
  onTestFinished(() => {
    handler.finishJobs();
    return runner.stop();
  });
  return handler;
}

/** Starts a job in a worker pool without an advisory lock, as after a lost connection. */
async function startOrphanedJob(queueName: string | null) {
  const handler = createBlockingHandler();
  const runner = await run({
    pgPool: pool,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: createQueueLogger(logger),
    taskList: { [jobName]: handler.handleJob },
  });
  await addJob('orphaned', queueName);
  await expect.poll(() => handler.labels).toEqual(['orphaned']);

  // The pool then finishes its job and takes no other.
  const shutdown = runner.stop();
  function finishJob() {
    handler.finishJobs();
    return shutdown;
  }
  onTestFinished(finishJob);
  return { finishJob };
}

async function terminateBlockedCompletions() {
  const { rowCount } = await pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%delete from%'
  `);
  return rowCount;
}

describe('job runner', () => {
  it('retries an orphaned job that has no queue', async () => {
    await startOrphanedJob(null);

    const runner = await startRunner();

    await expect.poll(() => runner.labels).toEqual(['orphaned']);
  });

  it('runs the next job of a queue after an orphaned job completes late', async () => {
    const orphanedJob = await startOrphanedJob(jobName);
    const runner = await startRunner();
    await addJob('second', jobName);
    await expect.poll(() => runner.labels).toHaveLength(1);

    await orphanedJob.finishJob();
    runner.finishJobs();
    await addJob('third', jobName);

    await expect.poll(() => runner.labels).toEqual(['second', 'third']);
  });

  it('runs the next job of a queue after losing the connection that completes a job', async () => {
    const runner = await startRunner();
    await addJob('first', jobName);
    await expect.poll(() => runner.labels).toEqual(['first']);
    const lockClient = new Client(server.databaseUrl);
    await lockClient.connect();
    onTestFinished(() => lockClient.end());

    // The row lock blocks the statement that completes the job.
    await lockClient.query('begin');
    await lockClient.query('select from graphile_worker.jobs where queue_name = $1 for update', [
      jobName,
    ]);
    runner.finishJobs();
    await expect.poll(terminateBlockedCompletions).toBe(1);
    await lockClient.query('commit');
    await addJob('second', jobName);

    await expect.poll(() => runner.labels).toEqual(['first', 'second']);
  });
});

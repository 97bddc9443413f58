import type { RequestListener } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { readFreeByteCount } from './limits/mediaVolume';
import type { Services } from './services';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'path' | 'status'>;
}

/** Returns NaN on failure, so that the other metrics stay readable while the database is down. */
async function selectNumber({ pool }: Services, query: string): Promise<number> {
  const result = await pool.query<{ value: string }>(query).catch(() => undefined);
  return Number(result?.rows[0]?.value);
}

export function createMetrics(services: Services): Metrics {
  const { pool, revisionListener, counters, settings } = services;
  const registry = new Registry();
  registry.registerMetric(counters.taskFailures);
  registry.registerMetric(counters.limitRefusals);

  function registerGauge(
    name: string,
    help: string,
    getValue: () => number | Promise<number>,
  ): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await getValue());
      },
    });
  }

  registerGauge(
    'domkrat_pool_busy_connections',
    'Pool connections in use',
    () => pool.totalCount - pool.idleCount,
  );
  registerGauge(
    'domkrat_pool_waiting_requests',
    'Requests for a pool connection that wait',
    () => pool.waitingCount,
  );
  registerGauge('domkrat_long_polls', 'Requests that wait for a commit', () =>
    revisionListener.getSubscriberCount(),
  );
  registerGauge(
    'domkrat_job_queue_delay_seconds',
    'Age of the oldest due job that has not started',
    () =>
      selectNumber(
        services,
        `select coalesce(extract(epoch from now() - min(run_at)), 0) as value from graphile_worker.jobs
       where run_at < now() and locked_at is null and attempts < max_attempts`,
      ),
  );
  registerGauge('domkrat_failed_fiscal_documents', 'Fiscal documents with status failed', () =>
    selectNumber(
      services,
      `select count(*) as value from fiscal_documents where status = 'failed'`,
    ),
  );
  registerGauge('domkrat_media_free_bytes', 'Free space on the media volume', () =>
    readFreeByteCount(settings).catch(() => NaN),
  );

  const requestDuration = new Histogram({
    name: 'domkrat_http_request_duration_seconds',
    help: 'Duration of HTTP requests by route pattern',
    labelNames: ['method', 'path', 'status'],
    registers: [registry],
  });

  return { registry, requestDuration };
}

/** Serves `GET /metrics`, with the metrics of the Node process added. */
export function createMetricsApp({ registry }: Metrics): RequestListener {
  collectDefaultMetrics({ register: registry });

  return express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}

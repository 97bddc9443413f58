import type { Express } from 'express';
import { createServices } from './createServices';
import { migrateDatabase } from './database/migrateDatabase';
import { createHttpApp } from './http/createHttpApp';
import { startJobRunner } from './jobs/jobRunner';
import { startPeriodicTasks } from './jobs/periodicTasks';
import { createMetrics, type Metrics } from './metrics';
import { backgroundProcesses, jobHandlers, periodicTasks, routes } from './moduleRegistry';
import { detectRestore } from './modules/installation/detectRestore';
import { verifySecretKey } from './modules/installation/secretKey';
import type { ServerDependencies, Services } from './services';

export interface Server {
  httpApp: Express;
  services: Services;
  metrics: Metrics;
  /** Runs every periodic task once, whatever its interval. */
  runPeriodicTasks(): Promise<void>;
  /** Finishes running jobs and releases every connection except those of `dependencies`. */
  stop(): Promise<void>;
}

/** Migrates the database, starts the background work and builds the HTTP application. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const services = createServices(dependencies);
  const metrics = createMetrics(services);

  await migrateDatabase(services.pool, services.logger);
  await verifySecretKey(services);
  await detectRestore(services);
  await services.revisionListener.start();

  const runningProcesses = [
    await startJobRunner(services, jobHandlers),
    startPeriodicTasks(services, periodicTasks),
    ...(await Promise.all(backgroundProcesses.map((startProcess) => startProcess(services)))),
  ];

  return {
    httpApp: createHttpApp(services, routes, metrics),
    services,
    metrics,

    async runPeriodicTasks() {
      for (const task of periodicTasks) {
        await task.run(services);
      }
    },

    async stop() {
      await services.revisionListener.stop();
      await Promise.all(runningProcesses.map((runningProcess) => runningProcess.stop()));
    },
  };
}

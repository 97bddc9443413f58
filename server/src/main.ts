import { once } from 'node:events';
import { readConfiguration } from './configuration';
import { createServer } from './createServer';
import { startHttpServer } from './http/startHttpServer';
import { exitWithError } from './logger';
import { createMetricsApp } from './metrics';
import { createProductionDependencies } from './productionDependencies';
import { assertDatabaseReachable, ensureMediaDirectory } from './startupChecks';

// Metrics have no authentication.
const METRICS_HOST = '127.0.0.1';

async function main(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const { HOST, PORT, METRICS_PORT } = configuration;
  const dependencies = createProductionDependencies(configuration);
  const { pool, logger, mailGateway, settings } = dependencies;

  await ensureMediaDirectory(settings.mediaDirectory);
  await assertDatabaseReachable(pool);

  const server = await createServer(dependencies);
  const httpServer = await startHttpServer(server.httpApp, HOST, PORT);
  const metricsServer =
    METRICS_PORT === undefined
      ? undefined
      : await startHttpServer(createMetricsApp(server.metrics), METRICS_HOST, METRICS_PORT);

  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info(
    { address: httpServer.address, metrics_address: metricsServer?.address },
    'Server is listening',
  );
  await stopSignal;

  logger.info('Server is stopping');
  await Promise.all([httpServer.stop(), metricsServer?.stop(), server.stop()]);
  mailGateway.close();
  await pool.end();
}

main().catch(exitWithError);

import { once } from 'node:events';
import { readConfiguration } from './configuration';
import { createServer } from './createServer';
import { exitWithError } from './logger';
import { createProductionDependencies } from './productionDependencies';

async function main(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const dependencies = createProductionDependencies(configuration);
  const server = await createServer(dependencies);

  const httpServer = server.httpApp.listen(configuration.PORT, configuration.HOST);
  await once(httpServer, 'listening');
  dependencies.logger.info({ address: httpServer.address() }, 'Server is listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await Promise.all([once(httpServer.close(), 'close'), server.stop()]);
  await dependencies.pool.end();
}

main().catch(exitWithError);

import { program } from 'commander';
import type { CliCommand } from '../cliCommand';
import { readConfiguration } from '../configuration';
import { createServices } from '../createServices';
import { migrateDatabase } from '../database/migrateDatabase';
import { exitWithError } from '../logger';
import { cliCommands } from '../moduleRegistry';
import { verifySecretKey } from '../modules/installation/secretKey';
import { createProductionDependencies } from '../productionDependencies';
import { assertDatabaseReachable } from '../startupChecks';

async function runCommand(cliCommand: CliCommand, options: unknown): Promise<void> {
  const services = createServices(createProductionDependencies(readConfiguration(process.env)));

  try {
    await assertDatabaseReachable(services.pool);
    await migrateDatabase(services.pool, services.logger);
    if (!cliCommand.acceptsNewSecretKey) {
      await verifySecretKey(services);
    }
    console.log(JSON.stringify(await cliCommand.run(services, options), null, 2));
  } finally {
    services.mailGateway.close();
    await services.pool.end();
  }
}

program.name('domkrat').description('Commands of the platform manager');

for (const cliCommand of cliCommands) {
  const command = program.command(cliCommand.name).description(cliCommand.description);
  for (const [flag, description] of Object.entries(cliCommand.flags)) {
    command.option(flag, description);
  }
  command.action((options: unknown) => runCommand(cliCommand, options));
}

program.parseAsync().catch(exitWithError);

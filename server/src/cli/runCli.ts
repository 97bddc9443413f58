import { Command } from 'commander';
import type { CliCommand } from '../cliCommand';
import { readConfiguration } from '../configuration';
import { createServices } from '../createServices';
import { migrateDatabase } from '../database/migrateDatabase';
import { cliCommands } from '../moduleRegistry';
import { verifySecretKey } from '../modules/installation/secretKey';
import { createProductionDependencies } from '../productionDependencies';
import { assertDatabaseReachable } from '../startupChecks';

async function runCommand(
  cliCommand: CliCommand,
  options: unknown,
  environment: NodeJS.ProcessEnv,
): Promise<unknown> {
  const services = createServices(createProductionDependencies(readConfiguration(environment)));

  try {
    await assertDatabaseReachable(services.pool);
    await migrateDatabase(services.pool, services.logger);
    if (!cliCommand.acceptsNewSecretKey) {
      await verifySecretKey(services);
    }
    return await cliCommand.run(services, options);
  } finally {
    services.mailGateway.close();
    await services.pool.end();
  }
}

/** Runs the command that `args` names and returns its output. */
export async function runCli(args: string[], environment: NodeJS.ProcessEnv): Promise<unknown> {
  const program = new Command('domkrat').description('Commands of the platform manager');
  let output: unknown;

  for (const cliCommand of cliCommands) {
    const command = program.command(cliCommand.name).description(cliCommand.description);
    for (const [flag, description] of Object.entries(cliCommand.flags)) {
      command.option(flag, description);
    }
    command.action(async (options: unknown) => {
      output = await runCommand(cliCommand, options, environment);
    });
  }

  await program.parseAsync(args, { from: 'user' });
  return output;
}

import type { ServerModule } from '../serverModule';
import { organisationCliCommands } from './cliCommands';
import { organisationSyncSources } from './syncSources';

export const organisationModule: ServerModule = {
  syncSources: organisationSyncSources,
  cliCommands: organisationCliCommands,
};

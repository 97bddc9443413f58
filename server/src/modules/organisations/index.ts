import type { ServerModule } from '../../serverModule';
import { organisationCliCommands } from './cliCommands';
import { rotateSyncEpochCommand } from './rotateSyncEpoch';
import { organisationRoutes } from './routes';
import { organisationSyncSources } from './syncSources';

export const organisationModule: ServerModule = {
  routes: organisationRoutes,
  syncSources: organisationSyncSources,
  cliCommands: [...organisationCliCommands, rotateSyncEpochCommand],
};

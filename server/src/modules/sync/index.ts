import type { ServerModule } from '../../serverModule';
import { rotateSyncEpochCommand } from './rotateSyncEpoch';

export const syncModule: ServerModule = { cliCommands: [rotateSyncEpochCommand] };

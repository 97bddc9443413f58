import type { ServerModule } from '../../serverModule';
import { conflictSyncSource } from './conflictSyncSource';

export const syncModule: ServerModule = { syncSources: [conflictSyncSource] };

import type { ServerModule } from '../serverModule';

export const marketingModule: ServerModule = {};

import type { ServerModule } from '../serverModule';

export const clientPageModule: ServerModule = {};

import type { ServerModule } from '../serverModule';

export const stockModule: ServerModule = {};

import type { ServerModule } from '../serverModule';

export const catalogueModule: ServerModule = {};

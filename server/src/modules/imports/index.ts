import type { ServerModule } from '../serverModule';

export const importModule: ServerModule = {};

import type { ServerModule } from '../serverModule';

export const messageModule: ServerModule = {};

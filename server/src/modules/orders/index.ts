import type { ServerModule } from '../serverModule';

export const orderModule: ServerModule = {};

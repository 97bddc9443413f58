import type { ServerModule } from '../serverModule';

export const supplierModule: ServerModule = {};

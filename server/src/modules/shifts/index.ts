import type { ServerModule } from '../serverModule';

export const shiftModule: ServerModule = {};

import type { ServerModule } from '../serverModule';

export const telephonyModule: ServerModule = {};

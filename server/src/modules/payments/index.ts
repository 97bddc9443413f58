import type { ServerModule } from '../serverModule';

export const paymentModule: ServerModule = {};

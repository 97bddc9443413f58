import type { ServerModule } from '../serverModule';

export const payrollModule: ServerModule = {};

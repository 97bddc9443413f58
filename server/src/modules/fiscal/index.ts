import type { ServerModule } from '../serverModule';

export const fiscalModule: ServerModule = {};

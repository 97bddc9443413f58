import type { ServerModule } from '../serverModule';

export const recommendationModule: ServerModule = {};

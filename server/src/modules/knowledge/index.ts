import type { ServerModule } from '../serverModule';

export const knowledgeModule: ServerModule = {};

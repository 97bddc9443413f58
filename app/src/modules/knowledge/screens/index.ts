import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const knowledgeScreens: ScreenDefinition[] = [];

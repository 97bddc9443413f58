import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const recommendationScreens: ScreenDefinition[] = [];

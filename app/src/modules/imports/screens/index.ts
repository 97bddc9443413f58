import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const importScreens: ScreenDefinition[] = [];

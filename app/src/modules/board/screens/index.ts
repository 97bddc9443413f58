import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const boardScreens: ScreenDefinition[] = [];

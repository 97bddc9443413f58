import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const messageScreens: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const shiftScreens: ScreenDefinition[] = [];

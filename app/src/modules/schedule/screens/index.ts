import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const scheduleScreens: ScreenDefinition[] = [];

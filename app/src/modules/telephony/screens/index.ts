import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const telephonyScreens: ScreenDefinition[] = [];

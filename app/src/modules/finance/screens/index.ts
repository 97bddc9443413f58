import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const financeScreens: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const orderScreens: ScreenDefinition[] = [];

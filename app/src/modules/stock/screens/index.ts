import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const stockScreens: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const marketingScreens: ScreenDefinition[] = [];

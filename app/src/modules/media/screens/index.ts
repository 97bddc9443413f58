import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const mediaScreens: ScreenDefinition[] = [];

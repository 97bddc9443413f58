import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const catalogueScreens: ScreenDefinition[] = [];

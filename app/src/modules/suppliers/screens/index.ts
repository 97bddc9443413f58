import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const supplierScreens: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const fiscalScreens: ScreenDefinition[] = [];

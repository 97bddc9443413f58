import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const payrollScreens: ScreenDefinition[] = [];

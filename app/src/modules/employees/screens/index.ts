import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const employeeScreens: ScreenDefinition[] = [];

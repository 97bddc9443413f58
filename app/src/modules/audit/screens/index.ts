import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const auditScreens: ScreenDefinition[] = [];

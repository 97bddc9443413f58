import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const notificationScreens: ScreenDefinition[] = [];

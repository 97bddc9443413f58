import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const organisationScreens: ScreenDefinition[] = [];

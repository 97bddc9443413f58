import type { ScreenDefinition } from '../../../navigation/screenDefinition';

export const paymentScreens: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { RecommendationFormScreen } from './screens/RecommendationFormScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    RecommendationForm: { orderId: string; recommendationId?: string };
  }
}

export const recommendationScreens: ScreenDefinition[] = [
  {
    name: 'RecommendationForm',
    component: RecommendationFormScreen,
    path: 'order/:orderId/recommendation',
    permission: 'orders.edit',
  },
];

import type { ModuleManifest } from '../../manifest/moduleManifest';
import { recommendationCodeMessages } from './model/codeMessages';
import { recommendationActionDescriptions } from './model/recommendationActionDescriptions';
import { RecommendationFormScreen } from './screens/RecommendationFormScreen';
import { recommendationOperations } from './services/recommendationOperations';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    RecommendationForm: { orderId: string; recommendationId?: string };
  }
}

export const recommendationManifest = {
  screens: [
    {
      name: 'RecommendationForm',
      component: RecommendationFormScreen,
      path: 'order/:orderId/recommendation',
      permission: 'orders.edit',
    },
  ],
  operations: recommendationOperations,
  codeMessages: recommendationCodeMessages,
  actionDescriptions: recommendationActionDescriptions,
} satisfies ModuleManifest;

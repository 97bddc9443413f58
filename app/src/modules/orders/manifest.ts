import type { ModuleManifest } from '../../manifest/moduleManifest';
import { orderCodeMessages } from './model/codeMessages';
import { orderActionDescriptions } from './model/orderActionDescriptions';
import { orderOperations } from './services/orderOperations';

export const orderManifest = {
  operations: orderOperations,
  codeMessages: orderCodeMessages,
  actionDescriptions: orderActionDescriptions,
} satisfies ModuleManifest;

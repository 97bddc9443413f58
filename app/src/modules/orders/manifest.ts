import type { ModuleManifest } from '../../manifest/moduleManifest';
import { orderCodeMessages } from './model/codeMessages';
import { orderFieldFormats } from './model/fieldFormats';
import { orderActionDescriptions } from './model/orderActionDescriptions';
import { orderOperations } from './services/orderOperations';

export const orderManifest = {
  operations: orderOperations,
  fieldFormats: { work_orders: orderFieldFormats, order_lines: orderFieldFormats },
  codeMessages: orderCodeMessages,
  actionDescriptions: orderActionDescriptions,
} satisfies ModuleManifest;

import type { ModuleManifest } from '../../manifest/moduleManifest';
import { invoiceCodeMessages } from './model/codeMessages';
import { invoiceActionDescriptions } from './model/invoiceActionDescriptions';

export const invoiceManifest = {
  codeMessages: invoiceCodeMessages,
  actionDescriptions: invoiceActionDescriptions,
} satisfies ModuleManifest;

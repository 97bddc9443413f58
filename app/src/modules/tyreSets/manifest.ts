import type { ModuleManifest } from '../../manifest/moduleManifest';
import { tyreSetCodeMessages } from './model/codeMessages';
import { tyreSetActionDescriptions } from './model/tyreSetActionDescriptions';
import { tyreSetOperations } from './services/tyreSetOperations';

export const tyreSetManifest = {
  operations: tyreSetOperations,
  codeMessages: tyreSetCodeMessages,
  actionDescriptions: tyreSetActionDescriptions,
} satisfies ModuleManifest;

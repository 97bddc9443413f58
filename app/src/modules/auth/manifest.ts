import type { ModuleManifest } from '../../manifest/moduleManifest';
import { authCodeMessages } from './model/codeMessages';

export const authManifest = {
  codeMessages: authCodeMessages,
} satisfies ModuleManifest;

import type { ModuleManifest } from '../../manifest/moduleManifest';
import { PhotoUploader } from './components/PhotoUploader';
import { mediaCodeMessages } from './model/codeMessages';

export const mediaManifest = {
  overlays: [{ component: PhotoUploader }],
  codeMessages: mediaCodeMessages,
} satisfies ModuleManifest;

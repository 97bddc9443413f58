import type { ModuleManifest } from '../../manifest/moduleManifest';

export const documentManifest = {} satisfies ModuleManifest;

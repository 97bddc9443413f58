import type { ModuleManifest } from '../../manifest/moduleManifest';

export const homeManifest = {} satisfies ModuleManifest;

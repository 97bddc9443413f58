import type { ModuleManifest } from '../../manifest/moduleManifest';

export const orderDocumentManifest = {} satisfies ModuleManifest;

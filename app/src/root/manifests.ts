import type { UnionKeys } from '@domkrat/core/common/unionKeys';
import type { CodeMessages } from '../api/codeMessage';
import type { ModuleManifest } from '../manifest/moduleManifest';
import * as manifestsByName from '../modules';

type DeclaredManifest = (typeof manifestsByName)[keyof typeof manifestsByName];
type DeclaredCode = UnionKeys<Extract<DeclaredManifest, { codeMessages: object }>['codeMessages']>;

export const manifests: ModuleManifest[] = Object.values(manifestsByName);

export const stackScreens = manifests.flatMap(({ screens = [] }) => screens);

/** Its type has only the declared codes, so a missing one fails at `registerCodeMessages`. */
export const moduleCodeMessages = Object.fromEntries(
  manifests.flatMap(({ codeMessages = {} }) => Object.entries(codeMessages)),
) as CodeMessages<DeclaredCode>;

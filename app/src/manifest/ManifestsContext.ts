import { createContext } from 'react';
import { useRequiredContext } from '../common/useRequiredContext';
import type { ModuleManifest } from './moduleManifest';

export const ManifestsContext = createContext<ModuleManifest[] | null>(null);

/** Gives the manifests of all modules to code that may not import them. */
export function useManifests(): ModuleManifest[] {
  return useRequiredContext(ManifestsContext, 'ManifestsContext');
}

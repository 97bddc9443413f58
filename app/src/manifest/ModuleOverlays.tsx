import type { ReactNode } from 'react';
import { useManifests } from './ManifestsContext';

/** Renders one layer of the overlays that the modules declare. */
export function ModuleOverlays({ isAboveSheets }: { isAboveSheets: boolean }): ReactNode {
  return useManifests()
    .flatMap(({ overlays = [] }) => overlays)
    .filter((overlay) => (overlay.isAboveSheets ?? false) === isAboveSheets)
    .map(({ component: Overlay }, index) => <Overlay key={index} />);
}

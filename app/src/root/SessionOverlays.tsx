import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSubmittedDraftCleanup } from '../drafts/submittedDrafts';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { sessionOverlays } from './manifests';
import { usePreparedSearchIndexes } from './usePreparedSearchIndexes';

function renderOverlays({ isAboveSheets }: { isAboveSheets: boolean }): ReactNode {
  return sessionOverlays
    .filter((overlay) => (overlay.isAboveSheets ?? false) === isAboveSheets)
    .map(({ component: Overlay }, index) => <Overlay key={index} />);
}

/** Layers the overlays and the sheets above `children`, the screens. */
export function SessionOverlays({ children }: { children: ReactNode }): ReactNode {
  usePreparedSearchIndexes();
  useSubmittedDraftCleanup();

  return (
    <>
      <BottomSheetModalProvider>
        {children}
        {renderOverlays({ isAboveSheets: false })}
        <ConfirmationSheet />
      </BottomSheetModalProvider>
      {renderOverlays({ isAboveSheets: true })}
    </>
  );
}

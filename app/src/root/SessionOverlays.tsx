import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSubmittedDraftCleanup } from '../drafts/submittedDrafts';
import { ModuleOverlays } from '../manifest/ModuleOverlays';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { usePreparedSearchIndexes } from './usePreparedSearchIndexes';

/** Layers the overlays and the sheets above `children`, the screens. */
export function SessionOverlays({ children }: { children: ReactNode }): ReactNode {
  usePreparedSearchIndexes();
  useSubmittedDraftCleanup();

  return (
    <>
      <BottomSheetModalProvider>
        {children}
        <ModuleOverlays isAboveSheets={false} />
        <ConfirmationSheet />
      </BottomSheetModalProvider>
      <ModuleOverlays isAboveSheets />
    </>
  );
}

import type { ReactNode } from 'react';
import { useSubmittedDraftCleanup } from '../drafts/submittedDrafts';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { sessionOverlays } from './manifests';
import { usePreparedSearchIndexes } from './usePreparedSearchIndexes';

/** Components that stay mounted above every screen while an employee is signed in. */
export function SessionOverlays(): ReactNode {
  usePreparedSearchIndexes();
  useSubmittedDraftCleanup();

  return (
    <>
      {sessionOverlays.map(({ component: Overlay }, index) => (
        <Overlay key={index} />
      ))}
      <ConfirmationSheet />
    </>
  );
}

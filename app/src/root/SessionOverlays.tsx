import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { sessionOverlays } from './manifests';
import { usePreparedSearchIndexes } from './usePreparedSearchIndexes';

/** Components that stay mounted above every screen while an employee is signed in. */
export function SessionOverlays(): ReactNode {
  usePreparedSearchIndexes();

  return (
    <>
      {sessionOverlays.map(({ component: Overlay }, index) => (
        <Overlay key={index} />
      ))}
      <ConfirmationSheet />
    </>
  );
}

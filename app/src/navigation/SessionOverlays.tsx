import type { ReactNode } from 'react';
import { PushRegistration } from '../modules/notifications/components/PushRegistration';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

/** Components that stay mounted above every screen while an employee is signed in. */
export function SessionOverlays(): ReactNode {
  return (
    <>
      <PushRegistration />
      <ConfirmationSheet />
    </>
  );
}

import type { ReactNode } from 'react';
import { PushRegistration } from '../modules/notifications/components/PushRegistration';
import { PhotoUploader } from '../modules/media/components/PhotoUploader';
import { WidgetPublisher } from '../modules/widgets/components/WidgetPublisher';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

/** Components that stay mounted above every screen while an employee is signed in. */
export function SessionOverlays(): ReactNode {
  return (
    <>
      <PushRegistration />
      <PhotoUploader />
      <WidgetPublisher />
      <ConfirmationSheet />
    </>
  );
}

import type { ReactNode } from 'react';
import { ProcedureBanner } from '../modules/knowledge/components/ProcedureBanner';
import { PhotoUploader } from '../modules/media/components/PhotoUploader';
import { PushRegistration } from '../modules/notifications/components/PushRegistration';
import { IncomingCallOverlay } from '../modules/telephony/components/IncomingCallOverlay';
import { WidgetPublisher } from '../modules/widgets/components/WidgetPublisher';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { usePreparedSearchIndexes } from './usePreparedSearchIndexes';

/** Components that stay mounted above every screen while an employee is signed in. */
export function SessionOverlays(): ReactNode {
  usePreparedSearchIndexes();

  return (
    <>
      <PushRegistration />
      <PhotoUploader />
      <WidgetPublisher />
      <IncomingCallOverlay />
      <ConfirmationSheet />
      <ProcedureBanner />
    </>
  );
}

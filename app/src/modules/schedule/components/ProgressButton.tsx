import { buildJobChange, listJobParts, splitSlots } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { roundDownToGrid } from '@domkrat/core/schedule/slotSearch';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
import { Button } from '../../../ui';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { useBookingStatusActions } from '../hooks/useBookingStatusActions';
import { useEarlyStart } from '../hooks/useEarlyStart';
import { useReschedule } from '../hooks/useReschedule';
import { ExtensionSheet } from './ExtensionSheet';

interface Props {
  booking: Booking;
  onDone?: () => void;
}

function ReleaseButton({ booking, onDone }: Props): ReactNode {
  const parts = listJobParts(useRows('bookings'), booking);
  const { applyChanges, isSending } = useReschedule();
  const statusActions = useBookingStatusActions(booking.id, onDone);
  const { elapsedSlots, remainingSlots } = splitSlots(parts, roundDownToGrid(useNow()));

  async function releaseTime(): Promise<void> {
    if (elapsedSlots.length === 0) {
      await statusActions.releaseSlot('cancelled');
    } else if (
      await applyChanges([buildJobChange(parts, booking, elapsedSlots)], 'Время освобождено')
    ) {
      onDone?.();
    }
  }

  return (
    remainingSlots.length > 0 && (
      <Button
        label="Освободить время"
        size="large"
        isLoading={isSending || statusActions.isSending}
        onPress={releaseTime}
      />
    )
  );
}

function EarlyStartButton({ booking }: Props): ReactNode {
  const earlyStart = useEarlyStart(booking)();
  return earlyStart && <Button {...earlyStart} size="large" />;
}

/** Adjusts the plan to the work on a car in the shop: starts it early, extends it or ends it. */
export function ProgressButton({ booking, onDone }: Props): ReactNode {
  const { order, isUnstaffed } = useBookingDescriber()(booking);
  const [firstPart = booking] = listJobParts(useRows('bookings'), booking);
  const hasStarted = Date.parse(firstPart.start) <= useNow();
  const [isExtending, setIsExtending] = useState(false);

  if (order?.status === 'ready') {
    return <ReleaseButton booking={booking} onDone={onDone} />;
  }
  if (order?.status !== 'open' || isUnstaffed) {
    return null;
  }
  if (!hasStarted) {
    return <EarlyStartButton booking={booking} />;
  }

  return (
    <>
      <Button label="Продлить" size="large" onPress={() => setIsExtending(true)} />
      {isExtending && <ExtensionSheet booking={booking} onClose={() => setIsExtending(false)} />}
    </>
  );
}

import { slotSchema, type Booking, type Slot } from '@domkrat/core/schedule/schemas';
import { useRef, useState } from 'react';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { showToast } from '../../../stores/toastStore';
import { buildUpdateBookingRequest } from '../services/scheduleRequests';
import { useLineReassignment } from './useLineReassignment';
import { useSlotFormatter } from './useSlotFormatter';

interface BookingMove {
  /** Offers to reassign the order's lines, then shows a toast that undoes both changes. */
  moveBooking: (booking: Booking, slot: Slot) => Promise<void>;
  /** The booking at its requested slot, until the server has answered. */
  pendingBooking: Booking | null;
}

export function useMoveBooking(): BookingMove {
  const { sendWrite } = useOnlineWrite(({ id, slot }: { id: string; slot: Slot }) =>
    buildUpdateBookingRequest(id, slot),
  );
  const { offerReassignment, assignLines } = useLineReassignment();
  const formatSlot = useSlotFormatter();
  const [pendingBooking, setPendingBooking] = useState<Booking | null>(null);
  // A toast's undo handler outlives its render, so it cannot read `pendingBooking`.
  const isSaving = useRef(false);

  async function saveSlot(booking: Booking, slot: Slot): Promise<boolean> {
    if (isSaving.current) {
      showToast('warning', 'Предыдущий перенос ещё сохраняется', 'Подождите и повторите.');
      return false;
    }

    isSaving.current = true;
    setPendingBooking({ ...booking, ...slot });
    const response = await sendWrite({ id: booking.id, slot });
    isSaving.current = false;
    setPendingBooking(null);

    return response !== null;
  }

  async function moveBooking(booking: Booking, slot: Slot): Promise<void> {
    if (!(await saveSlot(booking, slot))) {
      return;
    }

    const reassignedLines = await offerReassignment(booking, slot.mechanic_id);
    async function undoMove(): Promise<void> {
      if (await saveSlot(booking, slotSchema.parse(booking))) {
        await assignLines(reassignedLines, booking.mechanic_id);
      }
    }

    const { timeText, resourceText } = formatSlot(slot);
    showToast('success', 'Запись изменена', `${timeText}\n${resourceText}`, {
      label: 'Вернуть',
      onPress: undoMove,
    });
  }

  return { moveBooking, pendingBooking };
}

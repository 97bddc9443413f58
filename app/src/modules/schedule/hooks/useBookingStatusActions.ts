import type { BookingChanges } from '@domkrat/core/schedule/schemas';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { showToast } from '../../../stores/toastStore';
import { buildUpdateBookingRequest } from '../services/scheduleRequests';

const RELEASE_MESSAGES = { no_show: 'Отмечено: не приехал', cancelled: 'Запись отменена' };

interface BookingStatusActions {
  /** Shows a toast that restores the booking. */
  releaseSlot: (status: keyof typeof RELEASE_MESSAGES) => Promise<void>;
  restoreBooking: () => Promise<void>;
  isSending: boolean;
}

export function useBookingStatusActions(
  bookingId: string,
  onReleased?: () => void,
): BookingStatusActions {
  const { sendWrite, isSending } = useOnlineWrite((changes: BookingChanges) =>
    buildUpdateBookingRequest(bookingId, changes),
  );

  async function restoreBooking(): Promise<void> {
    if (await sendWrite({ status: 'booked' })) {
      showToast('success', 'Запись восстановлена');
    }
  }

  async function releaseSlot(status: keyof typeof RELEASE_MESSAGES): Promise<void> {
    if (await sendWrite({ status })) {
      onReleased?.();
      showToast('success', RELEASE_MESSAGES[status], 'Время снова свободно', {
        label: 'Вернуть',
        onPress: restoreBooking,
      });
    }
  }

  return { releaseSlot, restoreBooking, isSending };
}

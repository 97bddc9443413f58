import type { ArrivalInput, Booking } from '@domkrat/core/schedule/schemas';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useDebtConfirmation } from '../../orders/hooks/useClientDebt';
import { buildArrivalRequest } from '../services/scheduleRequests';

interface Arrival {
  /** `vehicleId` is required when the booking has no vehicle. */
  recordArrival: (vehicleId?: string) => Promise<void>;
  isSending: boolean;
}

export function useArrival(booking: Booking, onRecorded: (orderId: string) => void): Arrival {
  const { sendWrite, isSending } = useOnlineWrite((input: ArrivalInput) =>
    buildArrivalRequest(booking, input),
  );

  const confirmDebt = useDebtConfirmation('intake');

  async function recordArrival(vehicleId?: string): Promise<void> {
    if (!(await confirmDebt(booking.client_id))) {
      return;
    }

    const response = await sendWrite({ vehicle_id: vehicleId });

    if (response?.data.order_id) {
      onRecorded(response.data.order_id);
    }
  }

  return { recordArrival, isSending };
}

import { getLocalDate } from '@domkrat/core/common/localTime';
import { buildJobChange, listJobParts } from '@domkrat/core/schedule/jobs';
import type { ArrivalInput, Booking, Slot } from '@domkrat/core/schedule/schemas';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useToday } from '../../../common/useNow';
import { showToast } from '../../../stores/toastStore';
import { useHasPermission } from '../../../sync/useCache';
import { useDebtConfirmation } from '../../orders/hooks/useClientDebt';
import { buildArrivalRequest } from '../services/scheduleRequests';
import { useBookingDescriber } from './useBookingDescriber';
import { useEarlyStart } from './useEarlyStart';
import { useLineReassignment } from './useLineReassignment';
import { useSchedule } from './useSchedule';
import { useSecondOrderConfirmation } from './useSecondOrderConfirmation';

export type ArrivalProblem = 'unstaffed' | 'other_day';

interface Arrival {
  /** Why the booked time needs a decision before the order opens. */
  problem: ArrivalProblem | null;
  /** `vehicleId` is required when the booking has no vehicle. `slots` move the job. */
  recordArrival: (vehicleId?: string, slots?: Slot[]) => Promise<void>;
  isSending: boolean;
}

export function useArrival(booking: Booking, onRecorded: (orderId: string) => void): Arrival {
  const { bookings, timeZone } = useSchedule();
  const today = useToday();
  const describeBooking = useBookingDescriber();
  const confirmDebt = useDebtConfirmation('intake');
  const confirmSecondOrder = useSecondOrderConfirmation();
  const findEarlyStart = useEarlyStart(booking);
  const { offerReassignment } = useLineReassignment();
  const canEditSchedule = useHasPermission('schedule.edit');
  const { sendWrite, isSending } = useOnlineWrite((input: ArrivalInput) =>
    buildArrivalRequest(booking, input),
  );

  function findProblem(): ArrivalProblem | null {
    const [firstPart = booking] = listJobParts(bookings, booking);
    if (describeBooking(firstPart).isUnstaffed) {
      return 'unstaffed';
    }
    return getLocalDate(firstPart.start, timeZone) === today ? null : 'other_day';
  }

  async function recordArrival(vehicleId?: string, slots?: Slot[]): Promise<void> {
    if (!booking.order_id && !(await confirmSecondOrder(vehicleId ?? booking.vehicle_id))) {
      return;
    }
    if (!(await confirmDebt(booking.client_id))) {
      return;
    }

    const plan = slots && buildJobChange(bookings, booking, slots);
    const orderId = (await sendWrite({ vehicle_id: vehicleId, plan }))?.data.order_id;
    if (!orderId) {
      return;
    }
    onRecorded(orderId);

    if (plan) {
      await offerReassignment([plan]);
    } else if (canEditSchedule && !findProblem()) {
      const action = findEarlyStart();
      if (action)
        showToast('success', 'Клиент приехал раньше', 'Механик может взять машину.', action);
    }
  }

  return { problem: findProblem(), recordArrival, isSending };
}

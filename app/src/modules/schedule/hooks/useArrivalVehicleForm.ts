import { formatPhone } from '@domkrat/core/common/phone';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useAsyncAction } from '../../../common/useAsyncAction';
import {
  useClientVehicleForm,
  type ClientVehicleForm,
} from '../../clients/hooks/useClientVehicleForm';

interface ArrivalVehicleForm {
  form: ClientVehicleForm;
  isSaving: boolean;
  submitForm: () => Promise<unknown>;
}

/** Starts from the booking's contact details, and passes the saved vehicle to `onSaved`. */
export function useArrivalVehicleForm(
  booking: Booking,
  onSaved: (vehicleId: string) => Promise<void>,
): ArrivalVehicleForm {
  const { runAction, isRunning } = useAsyncAction();
  const form = useClientVehicleForm({
    clientId: booking.client_id,
    initialValues: {
      name: booking.contact_name,
      phone: booking.contact_phone ? formatPhone(booking.contact_phone) : '',
      car_name: booking.vehicle_name,
    },
  });

  async function submitVehicle(): Promise<void> {
    const ids = await form.saveClientAndVehicle();
    if (ids) {
      await onSaved(ids.vehicle_id);
    }
  }

  return { form, isSaving: isRunning, submitForm: () => runAction(submitVehicle) };
}

import { useState } from 'react';
import {
  useClientVehicleForm,
  type ClientVehicleForm,
} from '../../clients/hooks/useClientVehicleForm';

interface OwnerIds {
  client_id: string;
  vehicle_id: string | null;
}

export interface OrderOwnerForm extends ClientVehicleForm {
  hasVehicle: boolean;
  setHasVehicle: (hasVehicle: boolean) => void;
  /** The stored vehicle that the order will have. */
  vehicleId: string | undefined;
  /** Resolves to null when a field is invalid or the outbox cannot be written. */
  saveOwner: () => Promise<OwnerIds | null>;
}

/** `useClientVehicleForm` for an order, whose vehicle is optional. */
export function useOrderOwnerForm(
  options: Parameters<typeof useClientVehicleForm>[0],
  startsWithVehicle = true,
): OrderOwnerForm {
  const form = useClientVehicleForm(options);
  const [hasVehicle, setHasVehicle] = useState(startsWithVehicle);

  async function saveOwner(): Promise<OwnerIds | null> {
    if (hasVehicle) {
      return form.saveClientAndVehicle();
    }

    const client_id = await form.saveClient();
    return client_id === null ? null : { client_id, vehicle_id: null };
  }

  const vehicleId = hasVehicle ? (form.vehicle ?? form.retypedVehicle)?.id : undefined;
  return { ...form, hasVehicle, setHasVehicle, vehicleId, saveOwner };
}

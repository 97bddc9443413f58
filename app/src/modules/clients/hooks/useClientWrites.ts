import type { UpdateClientInput, UpdateVehicleInput } from '@domkrat/core/clients/schemas';
import { useOfflineWrite, type OfflineWrite } from '../../../sync/useEnqueueOperation';
import { updateClientOperation, updateVehicleOperation } from '../services/clientOperations';

export function useUpdateClientWrite(): OfflineWrite<UpdateClientInput & { id: string }> {
  return useOfflineWrite(updateClientOperation);
}

export function useUpdateVehicleWrite(): OfflineWrite<UpdateVehicleInput & { id: string }> {
  return useOfflineWrite(updateVehicleOperation);
}

import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { useClientDirectory } from '../../clients/hooks/useClientDirectory';
import { searchClients, type ClientEntry } from '../../clients/model/clientDirectory';
import { formatVehicleLabel } from '../../clients/model/clientLabels';
import { updateVehicleOperation } from '../../clients/services/clientOperations';

const MAX_CANDIDATE_COUNT = 5;

interface VehicleTransfer {
  /** The clients who match `query` and can become the owner. */
  candidates: ClientEntry[];
  /** Asks for confirmation first. */
  transferVehicle: (owner: Client) => Promise<void>;
}

export function useVehicleTransfer(
  vehicle: Vehicle,
  query: string,
  onTransferred: () => void,
): VehicleTransfer {
  const directory = useClientDirectory();
  const enqueueOperation = useEnqueueOperation();
  const candidates = searchClients(directory, query)
    .filter(({ client }) => client.id !== vehicle.client_id && !client.archived)
    .slice(0, MAX_CANDIDATE_COUNT);

  async function transferVehicle(owner: Client): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Сменить владельца?',
      message: `Новый владелец ${formatVehicleLabel(vehicle)}: ${owner.name}. История обслуживания перейдёт с автомобилем, а долги и баллы останутся у прежнего владельца.`,
      confirmLabel: 'Сменить',
    });
    const patch = {
      id: vehicle.id,
      changed_fields: { client_id: owner.id },
      base_revision: vehicle.revision,
    };

    if (isConfirmed && (await enqueueOperation(updateVehicleOperation, patch))) {
      onTransferred();
    }
  }

  return { candidates, transferVehicle };
}

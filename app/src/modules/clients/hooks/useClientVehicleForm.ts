import {
  hasVehicleIdentity,
  plateSchema,
  type Client,
  type Vehicle,
} from '@domkrat/core/clients/schemas';
import { nameSchema, phoneSchema, shortTextSchema } from '@domkrat/core/common/fieldSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { allowBlank } from '../../../common/formValues';
import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { listRows } from '../../../sync/tables';
import { useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { splitCarName } from '../model/carNames';
import { formatVehicleName } from '../model/clientLabels';
import { findVehicleByPlate } from '../model/vehicleSearch';
import {
  createClientOperation,
  createVehicleOperation,
  updateClientOperation,
  updateVehicleOperation,
} from '../services/clientOperations';
import { usePreparedRows } from './useClientDirectory';

const newClientSchema = z.object({ name: nameSchema, phone: allowBlank(phoneSchema) });
const newVehicleSchema = z.object({ plate: plateSchema, car_name: shortTextSchema });
export const clientVehicleSchema = newClientSchema
  .extend(newVehicleSchema.shape)
  .refine(({ plate, car_name }) => hasVehicleIdentity({ plate, make: car_name }), {
    path: ['plate'],
    error: 'Укажите госномер или марку',
    when: () => true,
  });

export type ClientVehicleValues = z.input<typeof clientVehicleSchema>;

const CLIENT_FIELDS = newClientSchema.keyof().options;
const BLANK_VALUES: ClientVehicleValues = { plate: '', car_name: '', phone: '', name: '' };

export interface ClientVehicleIds {
  client_id: string;
  vehicle_id: string;
}

export interface ClientVehicleForm {
  control: Control<ClientVehicleValues, unknown, z.output<typeof clientVehicleSchema>>;
  values: ClientVehicleValues;
  isDirty: boolean;
  /** The existing records in use. The form creates those that are undefined. */
  client: Client | undefined;
  vehicle: Vehicle | undefined;
  /** The client's own vehicle whose plate is typed. Saving uses it instead of a new one. */
  retypedVehicle: Vehicle | undefined;
  /** An omitted id stands for a new record. */
  selectRecords: (ids: Partial<ClientVehicleIds>) => void;
  /** Replaces the typed values, for example with the text of a search that found nothing. */
  fillValues: (values: Partial<ClientVehicleValues>) => void;
  focusField: (name: keyof ClientVehicleValues) => void;
  /** Resolves to null when a field is invalid or the outbox cannot be written. */
  saveClientAndVehicle: () => Promise<ClientVehicleIds | null>;
  /** `saveClientAndVehicle` for a job without a vehicle. Resolves to the client's id. */
  saveClient: () => Promise<string | null>;
}

interface Options {
  /** The owner of the new vehicle, when the client is already known. */
  clientId?: string | null;
  /** The existing records with which the form opens. */
  initialIds?: Partial<ClientVehicleIds>;
  initialValues?: Partial<ClientVehicleValues>;
}

/** The state of `ClientVehicleFields`: one form that creates a vehicle and, if needed, its owner. */
export function useClientVehicleForm({
  clientId,
  initialIds,
  initialValues,
}: Options = {}): ClientVehicleForm {
  const { sync } = useSession();
  const enqueueOperation = useEnqueueOperation();
  // The ids are fixed in advance, so a repeated save creates nothing twice.
  const [newIds, setNewIds] = useState(generateIds);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const { control, formState, getValues, reset, handleSubmit, setFocus, trigger } = useForm({
    resolver: zodResolver(clientVehicleSchema),
    defaultValues: { ...BLANK_VALUES, ...initialValues },
  });

  const client_id = (selectedIds ? selectedIds.client_id : clientId) ?? newIds.client_id;
  const vehicle_id = selectedIds?.vehicle_id ?? newIds.vehicle_id;

  const values = { ...BLANK_VALUES, ...useWatch({ control }) };
  const { retypedVehicle } = matchTypedPlate(usePreparedRows('vehicles'), values, client_id);

  function createClient(): Promise<boolean> {
    return enqueueOperation(createClientOperation, {
      ...newClientSchema.parse(getValues()),
      id: client_id,
    });
  }

  function createVehicle(): Promise<boolean> {
    const { plate, car_name } = newVehicleSchema.parse(getValues());
    return enqueueOperation(createVehicleOperation, {
      id: vehicle_id,
      client_id,
      plate,
      ...splitCarName(car_name),
    });
  }

  /** Creates the client, or restores an archived one. */
  async function storeClient(): Promise<boolean> {
    const client = sync.store.getState().tables.clients.get(client_id);
    if (!client) {
      return createClient();
    }
    return !client.archived || enqueueOperation(updateClientOperation, buildRestorePatch(client));
  }

  async function validateFields(vehicleFields: (keyof ClientVehicleValues)[]): Promise<boolean> {
    const isClientStored = sync.store.getState().tables.clients.has(client_id);
    const fields = isClientStored ? vehicleFields : [...vehicleFields, ...CLIENT_FIELDS];

    // Submitting makes the form clear each error as its field is corrected.
    await handleSubmit(() => undefined)();
    return trigger(fields);
  }

  async function saveClientAndVehicle(): Promise<ClientVehicleIds | null> {
    const { vehicles } = sync.store.getState().tables;
    const match = matchTypedPlate(listRows(vehicles), values, client_id);
    const vehicle = vehicles.get(vehicle_id) ?? match.retypedVehicle;
    if (vehicle) {
      const isRestored =
        (await storeClient()) &&
        (!vehicle.archived ||
          (await enqueueOperation(updateVehicleOperation, buildRestorePatch(vehicle))));
      return isRestored ? { client_id, vehicle_id: vehicle.id } : null;
    }

    const isSaved =
      (await validateFields(['plate', 'car_name'])) &&
      (!match.samePlateVehicle || (await confirmDuplicatePlate(match.samePlateVehicle))) &&
      (await storeClient()) &&
      (await createVehicle());
    return isSaved ? { client_id, vehicle_id } : null;
  }

  async function saveClient(): Promise<string | null> {
    return (await validateFields([])) && (await storeClient()) ? client_id : null;
  }

  return {
    control,
    values,
    retypedVehicle,
    isDirty: formState.isDirty,
    client: useRow('clients', client_id),
    vehicle: useRow('vehicles', vehicle_id),
    selectRecords(ids) {
      setSelectedIds(ids);
      setNewIds(generateIds());
    },
    fillValues: (values) => reset({ ...BLANK_VALUES, ...values }, { keepDefaultValues: true }),
    focusField: setFocus,
    saveClientAndVehicle,
    saveClient,
  };
}

/** An owner can move a plate to their next car, which a different make reveals. */
function matchesCarName({ make }: Vehicle, carName: string): boolean {
  const typedMake = splitCarName(carName).make;
  return typedMake === '' || make === '' || typedMake.toLowerCase() === make.toLowerCase();
}

function matchTypedPlate(
  vehicles: readonly Vehicle[],
  { plate, car_name }: ClientVehicleValues,
  clientId: string,
): { samePlateVehicle?: Vehicle; retypedVehicle?: Vehicle } {
  const vehicle = findVehicleByPlate(vehicles, plate, clientId);
  const isRetyped = vehicle?.client_id === clientId && matchesCarName(vehicle, car_name);

  return { samePlateVehicle: vehicle, retypedVehicle: isRetyped ? vehicle : undefined };
}

function confirmDuplicatePlate(vehicle: Vehicle): Promise<boolean> {
  return requestConfirmation({
    title: 'Такой номер уже есть',
    message: `${formatVehicleName(vehicle)}, ${vehicle.plate}. Если это тот же автомобиль, выберите его под полем «Госномер», чтобы история осталась в одной карточке.`,
    confirmLabel: 'Создать ещё один',
    cancelLabel: 'Вернуться',
  });
}

function generateIds(): ClientVehicleIds {
  return { client_id: randomUUID(), vehicle_id: randomUUID() };
}

function buildRestorePatch({ id, revision }: Client | Vehicle): {
  id: string;
  changed_fields: { archived: boolean };
  base_revision: number;
} {
  return { id, changed_fields: { archived: false }, base_revision: revision };
}

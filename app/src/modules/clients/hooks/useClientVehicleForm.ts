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
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { allowBlank } from '../../../common/formValues';
import { useSession } from '../../../session/SessionContext';
import { useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { splitCarName } from '../model/carNames';
import { createClientOperation, createVehicleOperation } from '../services/clientOperations';

const newClientSchema = z.object({ name: nameSchema, phone: allowBlank(phoneSchema) });
const newVehicleSchema = z.object({ plate: plateSchema, car_name: shortTextSchema });
const formSchema = newClientSchema
  .extend(newVehicleSchema.shape)
  .refine(({ plate, car_name }) => hasVehicleIdentity({ plate, make: car_name }), {
    path: ['plate'],
    error: 'Укажите госномер или марку',
    when: () => true,
  });

export type ClientVehicleValues = z.input<typeof formSchema>;

const BLANK_VALUES: ClientVehicleValues = { plate: '', car_name: '', phone: '', name: '' };

export interface ClientVehicleIds {
  client_id: string;
  vehicle_id: string;
}

export interface ClientVehicleForm {
  control: Control<ClientVehicleValues, unknown, z.output<typeof formSchema>>;
  isDirty: boolean;
  /** The existing records in use. The form creates those that are undefined. */
  client: Client | undefined;
  vehicle: Vehicle | undefined;
  /** An omitted id stands for a new record. */
  selectRecords: (ids: Partial<ClientVehicleIds>) => void;
  /** Replaces the typed values, for example with the text of a search that found nothing. */
  fillValues: (values: Partial<ClientVehicleValues>) => void;
  focusField: (name: keyof ClientVehicleValues) => void;
  /** Resolves to null when a field is invalid or the outbox cannot be written. */
  saveClientAndVehicle: () => Promise<ClientVehicleIds | null>;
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
    resolver: zodResolver(formSchema),
    defaultValues: { ...BLANK_VALUES, ...initialValues },
  });

  const client_id = (selectedIds ? selectedIds.client_id : clientId) ?? newIds.client_id;
  const vehicle_id = selectedIds?.vehicle_id ?? newIds.vehicle_id;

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

  async function saveClientAndVehicle(): Promise<ClientVehicleIds | null> {
    const { clients, vehicles } = sync.store.getState().tables;
    if (vehicles.has(vehicle_id)) {
      return { client_id, vehicle_id };
    }

    // Submitting makes the form clear each error as its field is corrected.
    await handleSubmit(() => undefined)();
    const isSaved = clients.has(client_id)
      ? (await trigger(['plate', 'car_name'])) && (await createVehicle())
      : (await trigger()) && (await createClient()) && (await createVehicle());

    return isSaved ? { client_id, vehicle_id } : null;
  }

  return {
    control,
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
  };
}

function generateIds(): ClientVehicleIds {
  return { client_id: randomUUID(), vehicle_id: randomUUID() };
}

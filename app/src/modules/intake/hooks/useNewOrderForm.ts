import type { Vehicle } from '@domkrat/core/clients/schemas';
import { orderFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { RouteParams } from '../../../navigation/routeParams';
import { useRows } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  useClientVehicleForm,
  type ClientVehicleForm,
  type ClientVehicleIds,
} from '../../clients/hooks/useClientVehicleForm';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import { createOrderOperation } from '../../orders/services/orderOperations';

const formSchema = orderFieldsSchema
  .pick({ complaint: true, mileage: true })
  .extend({ isDraft: z.boolean() });

/** Preselects the vehicle of the route, or the only vehicle of the route's client. */
function getInitialIds(
  vehicles: readonly Vehicle[],
  { clientId, vehicleId }: RouteParams['NewOrder'] = {},
): Partial<ClientVehicleIds> {
  const [vehicle, ...otherVehicles] = vehicles.filter(({ id, client_id, archived }) =>
    vehicleId ? id === vehicleId : client_id === clientId && !archived,
  );

  return vehicle && otherVehicles.length === 0
    ? { client_id: vehicle.client_id, vehicle_id: vehicle.id }
    : { client_id: clientId };
}

interface NewOrderForm {
  control: SchemaControl<typeof formSchema>;
  vehicleForm: ClientVehicleForm;
  lines: IdentifiedLine[];
  setLines: Dispatch<SetStateAction<IdentifiedLine[]>>;
  isDraft: boolean;
  /** Saves the client, the vehicle and the order, then opens the order. */
  submitForm: () => Promise<void>;
}

export function useNewOrderForm(params: RouteParams['NewOrder']): NewOrderForm {
  const navigation = useNavigation();
  const vehicles = useRows('vehicles');
  const enqueueOperation = useEnqueueOperation();

  const [initialIds] = useState(() => getInitialIds(vehicles, params));
  const vehicleForm = useClientVehicleForm({ initialIds });
  const [lines, setLines] = useState<IdentifiedLine[]>([]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { complaint: '', mileage: null, isDraft: false },
  });
  const isDraft = useWatch({ control, name: 'isDraft' });
  const exitForm = useFormExit(formState.isDirty || vehicleForm.isDirty || lines.length > 0);

  async function saveOrder({
    complaint,
    mileage,
  }: z.output<typeof formSchema>): Promise<string | null> {
    const ownerIds = await vehicleForm.saveClientAndVehicle();
    if (!ownerIds) {
      return null;
    }

    const id = randomUUID();
    const status = isDraft ? 'draft' : 'open';
    const isSaved = await enqueueOperation(createOrderOperation, {
      id,
      ...ownerIds,
      status,
      complaint,
      mileage,
      lines,
    });
    return isSaved ? id : null;
  }

  const submitForm = useFormSubmit(handleSubmit, saveOrder, (orderId) =>
    exitForm(() => navigation.dispatch(StackActions.replace('Order', { orderId }))),
  );

  return { control, vehicleForm, lines, setLines, isDraft, submitForm };
}

import type { Vehicle } from '@domkrat/core/clients/schemas';
import { getNewOrderPricing, type OrderPricing } from '@domkrat/core/orders/discounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useNow } from '../../../common/useNow';
import type { Draft } from '../../../drafts/useDraft';
import type { RouteParams } from '../../../navigation/routeParams';
import { useCurrentEmployee, useRows } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import type { ClientVehicleIds } from '../../clients/hooks/useClientVehicleForm';
import { getDefaultMechanicId } from '../../orderLines/model/linePicks';
import { useDebtConfirmation } from '../../orders/hooks/useClientDebt';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import { createOrderOperation } from '../../orders/services/orderOperations';
import { createPromisedTimeSchema } from '../model/deadlines';
import { BLANK_ORDER_VALUES, newOrderSchema, type NewOrderValues } from '../model/newOrderValues';
import { useNewOrderDraft } from './useNewOrderDraft';
import { useOrderOwnerForm, type OrderOwnerForm } from './useOrderOwnerForm';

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

export interface NewOrderForm {
  control: SchemaControl<typeof newOrderSchema>;
  values: NewOrderValues;
  ownerForm: OrderOwnerForm;
  pricing: OrderPricing;
  draft: Draft;
  changeLines: (buildLines: (lines: IdentifiedLine[]) => IdentifiedLine[]) => void;
  /** Assigns the order and all of its lines. */
  selectMechanic: (mechanicId: string | null) => void;
  addPhotos: (photoIds: string[]) => void;
  /** Saves the client, the vehicle and the order, then opens the order. */
  submitForm: () => Promise<void>;
}

export function useNewOrderForm(params: RouteParams['NewOrder']): NewOrderForm {
  const navigation = useNavigation();
  const vehicles = useRows('vehicles');
  const enqueueOperation = useEnqueueOperation();
  const confirmDebt = useDebtConfirmation('intake');
  const promised_at = createPromisedTimeSchema(new Date(useNow()).toISOString());
  const mechanic_id = getDefaultMechanicId(useCurrentEmployee(), BLANK_ORDER_VALUES);

  const [initialIds] = useState(() => getInitialIds(vehicles, params));
  const ownerForm = useOrderOwnerForm({ initialIds });
  const { control, handleSubmit, formState, getValues, setValue, reset } = useForm({
    resolver: zodResolver(newOrderSchema.extend({ promised_at })),
    defaultValues: { ...BLANK_ORDER_VALUES, mechanic_id },
  });
  const values = useWatch({ control, compute: (currentValues) => currentValues });

  const hasInput = formState.isDirty || ownerForm.isDirty;
  const draft = useNewOrderDraft({
    values,
    ownerForm,
    hasInput,
    restoreValues: (draftValues) => reset(draftValues, { keepDefaultValues: true }),
  });
  const exitForm = useFormExit(hasInput, draft.clearDraft);

  function changeLines(buildLines: (lines: IdentifiedLine[]) => IdentifiedLine[]): void {
    setValue('lines', buildLines(getValues('lines')), { shouldDirty: true });
  }

  function selectMechanic(mechanicId: string | null): void {
    setValue('mechanic_id', mechanicId, { shouldDirty: true });
    changeLines((lines) =>
      lines.map((line) => ({ ...line, mechanic_id: mechanicId, mechanic_shares: undefined })),
    );
  }

  function addPhotos(photoIds: string[]): void {
    setValue('photo_ids', [...getValues('photo_ids'), ...photoIds], { shouldDirty: true });
  }

  async function saveOrder({ is_estimate, ...fields }: NewOrderValues): Promise<boolean> {
    const isConfirmed = is_estimate || (await confirmDebt(ownerForm.client?.id));
    const ownerIds = isConfirmed && (await ownerForm.saveOwner());
    if (!ownerIds) {
      return false;
    }

    return enqueueOperation(createOrderOperation, {
      ...fields,
      ...ownerIds,
      ...(ownerIds.vehicle_id === null && { mileage: null, damage_marks: [] }),
      id: draft.id,
      status: is_estimate ? 'draft' : 'open',
    });
  }

  const submitForm = useFormSubmit(handleSubmit, saveOrder, () =>
    exitForm(() => navigation.dispatch(StackActions.replace('Order', { orderId: draft.id }))),
  );

  const pricing = getNewOrderPricing(ownerForm.client, null);
  return {
    control,
    values,
    ownerForm,
    pricing,
    draft,
    changeLines,
    selectMechanic,
    addPhotos,
    submitForm,
  };
}

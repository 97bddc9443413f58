import { getNewOrderPricing, type OrderPricing } from '@domkrat/core/orders/discounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useNow } from '../../../common/useNow';
import type { DraftOffer } from '../../../drafts/useDraft';
import type { RouteParams } from '../../../navigation/routeParams';
import { useSession } from '../../../session/SessionContext';
import { findRemainingRow } from '../../../sync/mergedIds';
import { listRows, type Tables } from '../../../sync/tables';
import { useCurrentEmployee } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import type { ClientVehicleIds } from '../../clients/hooks/useClientVehicleForm';
import { getDefaultMechanicId } from '../../orderLines/model/linePicks';
import { useDebtConfirmation } from '../../orders/hooks/useClientDebt';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import { createOrderOperation } from '../../orders/services/orderOperations';
import { createPromisedTimeSchema } from '../model/deadlines';
import {
  BLANK_ORDER_VALUES,
  getEnteredValues,
  newOrderSchema,
  type NewOrderValues,
} from '../model/newOrderValues';
import { useNewOrderDraft } from './useNewOrderDraft';
import { useOrderOwnerForm, type OrderOwnerForm } from './useOrderOwnerForm';
import { useRejectedOrder } from './useRejectedOrder';

/** Preselects the given vehicle with its present owner, or the only vehicle of the given client. */
function getInitialIds(
  tables: Tables,
  clientId: string | undefined,
  vehicleId: string | undefined,
): Partial<ClientVehicleIds> {
  const vehicle = vehicleId && findRemainingRow(tables, 'vehicles', vehicleId);
  if (vehicle) {
    return { client_id: vehicle.client_id, vehicle_id: vehicle.id };
  }
  if (!clientId || vehicleId) {
    return { client_id: clientId };
  }

  const [ownedVehicle, secondVehicle] = listRows(tables.vehicles).filter(
    ({ client_id, archived }) => client_id === clientId && !archived,
  );
  return { client_id: clientId, vehicle_id: secondVehicle ? undefined : ownedVehicle?.id };
}

export interface NewOrderForm {
  control: SchemaControl<typeof newOrderSchema>;
  values: NewOrderValues;
  ownerForm: OrderOwnerForm;
  pricing: OrderPricing;
  orderId: string;
  draftOffer: DraftOffer | undefined;
  changeLines: (buildLines: (lines: IdentifiedLine[]) => IdentifiedLine[]) => void;
  /** Assigns the order and all of its lines. */
  selectMechanic: (mechanicId: string | null) => void;
  addPhotos: (photoIds: string[]) => void;
  /** Saves the client, the vehicle and the order, then opens the order or ends its repair. */
  submitForm: () => Promise<void>;
}

export function useNewOrderForm(params: RouteParams['NewOrder']): NewOrderForm {
  const navigation = useNavigation();
  const { store } = useSession().sync;
  const enqueueOperation = useEnqueueOperation();
  const confirmDebt = useDebtConfirmation('intake');
  const now = new Date(useNow()).toISOString();
  const { rejectedOrder, intakeTime = now } = useRejectedOrder(params?.rejectedOrderId);
  const promised_at = createPromisedTimeSchema(intakeTime);
  const mechanic_id = getDefaultMechanicId(useCurrentEmployee(), BLANK_ORDER_VALUES);

  const [initialIds] = useState(() =>
    getInitialIds(
      store.getState().tables,
      rejectedOrder?.client_id ?? params?.clientId,
      rejectedOrder?.vehicle_id ?? params?.vehicleId,
    ),
  );
  const ownerForm = useOrderOwnerForm({ initialIds }, rejectedOrder?.vehicle_id !== null);
  const { control, handleSubmit, formState, getValues, setValue, reset } = useForm({
    resolver: zodResolver(newOrderSchema.extend({ promised_at })),
    defaultValues: rejectedOrder
      ? getEnteredValues(rejectedOrder)
      : { ...BLANK_ORDER_VALUES, mechanic_id },
  });
  const values = useWatch({ control, compute: (currentValues) => currentValues });

  const hasInput = formState.isDirty || ownerForm.isDirty;
  const draft = useNewOrderDraft({
    values,
    ownerForm,
    // The outbox holds a rejected order, and a draft of it would create a second one.
    hasInput: hasInput && !rejectedOrder,
    restoreValues: (draftValues) => reset(draftValues, { keepDefaultValues: true }),
  });
  const exitForm = useFormExit(hasInput, draft.clearDraft);
  const orderId = rejectedOrder?.id ?? draft.id;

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
      id: orderId,
      status: is_estimate ? 'draft' : 'open',
    });
  }

  const exitAction = rejectedOrder
    ? StackActions.pop()
    : StackActions.replace('Order', { orderId });
  const submitForm = useFormSubmit(handleSubmit, saveOrder, () =>
    exitForm(() => navigation.dispatch(exitAction)),
  );

  const pricing = getNewOrderPricing(ownerForm.client, null);
  return {
    control,
    values,
    ownerForm,
    pricing,
    orderId,
    draftOffer: rejectedOrder ? undefined : draft.offer,
    changeLines,
    selectMechanic,
    addPhotos,
    submitForm,
  };
}

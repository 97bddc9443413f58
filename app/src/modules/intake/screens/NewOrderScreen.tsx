import type { Vehicle } from '@domkrat/core/clients/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { orderFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRouteParams, type RouteParams } from '../../../navigation/routeParams';
import { useRows } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  Button,
  FormNumberField,
  FormSwitchField,
  FormTextField,
  ScrollContent,
  StackScreen,
  ValueRow,
} from '../../../ui';
import { calculateNewLinesTotal } from '../../catalogue/model/pickerEntry';
import {
  useClientVehicleForm,
  type ClientVehicleIds,
} from '../../clients/hooks/useClientVehicleForm';
import { formatMileage } from '../../clients/model/clientLabels';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import { createOrderOperation } from '../../orders/services/orderOperations';
import { NewOrderLines, ServiceSuggestions } from '../components/NewOrderLines';
import { OrderVehicleFields } from '../components/OrderVehicleFields';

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

export function NewOrderScreen(): ReactNode {
  const navigation = useNavigation();
  const params = useRouteParams('NewOrder');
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

  const lastMileage = vehicleForm.vehicle?.mileage;
  const footer = (
    <>
      {lines.length > 0 && (
        <ValueRow isTotal label="Итого" value={formatMoney(calculateNewLinesTotal(lines))} />
      )}
      <Button label={isDraft ? 'Сохранить расчёт' : 'Принять'} size="large" onPress={submitForm} />
    </>
  );

  return (
    <StackScreen
      title={isDraft ? 'Новый расчёт' : 'Новый заказ'}
      subtitle={vehicleForm.vehicle ? undefined : 'Для поиска хватит трёх цифр номера'}
      footer={footer}
    >
      <ScrollContent isRefreshable={false}>
        <OrderVehicleFields form={vehicleForm} />
        <FormTextField control={control} name="complaint" label="Причина обращения" />
        <ServiceSuggestions vehicleId={vehicleForm.vehicle?.id} lines={lines} setLines={setLines} />
        <NewOrderLines lines={lines} setLines={setLines} />
        <FormNumberField
          control={control}
          name="mileage"
          label="Пробег"
          suffix="км"
          inputMode="numeric"
          hint={lastMileage ? `В прошлый раз ${formatMileage(lastMileage)}` : undefined}
        />
        <FormSwitchField
          control={control}
          name="isDraft"
          label="Предварительный расчёт"
          hint="Не попадёт на доску и не спишет запчасти"
        />
      </ScrollContent>
    </StackScreen>
  );
}

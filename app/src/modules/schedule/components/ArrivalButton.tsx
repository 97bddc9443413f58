import { formatPhone } from '@domkrat/core/common/phone';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Sheet } from '../../../ui';
import { ClientVehicleFields } from '../../clients/components/ClientVehicleFields';
import { useClientVehicleForm } from '../../clients/hooks/useClientVehicleForm';
import { buildArrivalRequest } from '../services/scheduleRequests';
import { ClientVehicleChips } from './ClientVehicleChips';

interface ArrivalSheetProps {
  booking: Booking;
  onSubmit: (vehicleId: string) => Promise<void>;
  onClose: () => void;
}

function ArrivalSheet({ booking, onSubmit, onClose }: ArrivalSheetProps): ReactNode {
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
      await onSubmit(ids.vehicle_id);
    }
  }

  return (
    <Sheet
      title="На чём приехал клиент?"
      onClose={onClose}
      hasUnsavedInput={form.isDirty}
      footer={
        <Button
          label="Открыть заказ"
          size="large"
          isLoading={isRunning}
          onPress={() => runAction(submitVehicle)}
        />
      }
    >
      {form.client && !form.vehicle && (
        <ClientVehicleChips
          clientId={form.client.id}
          onSelect={({ id, client_id }) => form.selectRecords({ client_id, vehicle_id: id })}
        />
      )}
      <ClientVehicleFields form={form} />
    </Sheet>
  );
}

interface Props {
  booking: Booking;
  size: 'small' | 'large';
  onArrived?: () => void;
}

/** Turns the booking into an order and opens it. Asks for the vehicle only when it is unknown. */
export function ArrivalButton({ booking, size, onArrived }: Props): ReactNode {
  const navigation = useNavigation();
  const canEditOrders = useHasPermission('orders.edit');
  const { sendWrite, isSending } = useOnlineWrite<Booking>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!canEditOrders) {
    return null;
  }

  async function recordArrival(vehicleId?: string): Promise<void> {
    const response = await sendWrite(buildArrivalRequest(booking, { vehicle_id: vehicleId }));

    if (response?.data.order_id) {
      setIsSheetOpen(false);
      onArrived?.();
      navigation.navigate('Order', { orderId: response.data.order_id });
    }
  }

  return (
    <>
      <Button
        label="Приехал"
        size={size}
        variant={size === 'small' ? 'outlined' : 'filled'}
        isLoading={isSending}
        onPress={() => (booking.vehicle_id ? recordArrival() : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <ArrivalSheet
          booking={booking}
          onSubmit={recordArrival}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

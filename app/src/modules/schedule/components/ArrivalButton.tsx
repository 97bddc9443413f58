import type { Booking, Slot } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Sheet } from '../../../ui';
import { ClientVehicleFields } from '../../clients/components/ClientVehicleFields';
import { useArrival } from '../hooks/useArrival';
import { useArrivalVehicleForm } from '../hooks/useArrivalVehicleForm';
import { ArrivalPlanSheet } from './ArrivalPlanSheet';
import { ClientVehicleChips } from './ClientVehicleChips';

interface ArrivalSheetProps {
  booking: Booking;
  onSubmit: (vehicleId: string) => Promise<void>;
  onClose: () => void;
}

function ArrivalSheet({ booking, onSubmit, onClose }: ArrivalSheetProps): ReactNode {
  const { form, isSaving, submitForm } = useArrivalVehicleForm(booking, onSubmit);

  return (
    <Sheet
      title="На чём приехал клиент?"
      onClose={onClose}
      hasUnsavedInput={form.isDirty}
      footer={
        <Button label="Открыть заказ" size="large" isLoading={isSaving} onPress={submitForm} />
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

/**
 * Turns the booking into an order and opens it. Asks for a new time only when the booked one cannot
 * be kept, and for the vehicle only when it is unknown.
 */
export function ArrivalButton({ booking, size, onArrived }: Props): ReactNode {
  const navigation = useNavigation();
  const canEditOrders = useHasPermission('orders.edit');
  const [step, setStep] = useState<'plan' | 'vehicle' | null>(null);
  const [selectedSlots, setSelectedSlots] = useState<Slot[]>();
  const { problem, recordArrival, isSending } = useArrival(booking, (orderId) => {
    setStep(null);
    onArrived?.();
    navigation.navigate('Order', { orderId });
  });
  if (!canEditOrders) {
    return null;
  }

  async function submitSlots(slots?: Slot[]): Promise<void> {
    setSelectedSlots(slots);

    if (booking.vehicle_id || booking.order_id) {
      setStep(null);
      await recordArrival(undefined, slots);
    } else {
      setStep('vehicle');
    }
  }

  return (
    <>
      <Button
        label="Приехал"
        size={size}
        variant={size === 'small' ? 'outlined' : 'filled'}
        isLoading={isSending}
        onPress={() => (problem ? setStep('plan') : submitSlots())}
      />
      {step === 'plan' && problem && (
        <ArrivalPlanSheet
          booking={booking}
          problem={problem}
          onSelect={submitSlots}
          onClose={() => setStep(null)}
        />
      )}
      {step === 'vehicle' && (
        <ArrivalSheet
          booking={booking}
          onSubmit={(vehicleId) => recordArrival(vehicleId, selectedSlots)}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}

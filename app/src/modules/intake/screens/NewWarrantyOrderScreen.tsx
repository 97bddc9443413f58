import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { subtractQuantity } from '@domkrat/core/common/quantity';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  FormNumberField,
  FormSwitchField,
  FormTextField,
  ListCard,
  MissingRecordScreen,
  Notice,
  ScrollContent,
  Section,
  StackScreen,
  SwitchField,
} from '../../../ui';
import { formatMileage } from '../../clients/model/clientLabels';
import { useOrder } from '../../orders/hooks/useOrder';
import { formatOrderNumber, MECHANIC_FAULT_TEXTS } from '../../orders/model/orderLabels';
import { MechanicChips } from '../components/MechanicChips';
import { useWarrantyOrderForm } from '../hooks/useWarrantyOrderForm';

const TITLE = 'Гарантийный ремонт';

function WarrantyOrderForm({ order, clientId }: { order: WorkOrder; clientId: string }): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const { rejectedOrderId } = useRouteParams('NewWarrantyOrder');
  const { control, repeatableLines, submitForm } = useWarrantyOrderForm(
    order,
    clientId,
    rejectedOrderId,
  );
  const lineField = useController({ control, name: 'line_ids' }).field;
  const mechanicField = useController({ control, name: 'mechanic_id' }).field;

  return (
    <StackScreen
      title={TITLE}
      subtitle={`По заказу ${formatOrderNumber(order)}`}
      footer={<Button label="Принять по гарантии" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        {order.closed_at !== null && (
          <Notice
            tone="brand"
            title={`Выдан ${formatDateTime(order.closed_at)}`}
            message={order.handover_snapshot?.organisation.warranty_text}
          />
        )}
        <FormTextField control={control} name="complaint" label="Причина обращения" />
        {repeatableLines.length > 0 && (
          <Section title="Что повторить бесплатно">
            <ListCard>
              {repeatableLines.map((line) => (
                <SwitchField
                  key={line.id}
                  label={line.name}
                  hint={formatQuantity(subtractQuantity(line.qty, line.returned_qty), line.unit)}
                  value={lineField.value.includes(line.id)}
                  onChange={() => lineField.onChange(xor(lineField.value, [line.id]))}
                />
              ))}
            </ListCard>
          </Section>
        )}
        <MechanicChips value={mechanicField.value} onChange={mechanicField.onChange} />
        <FormSwitchField control={control} name="is_mechanic_fault" {...MECHANIC_FAULT_TEXTS} />
        {order.vehicle_id !== null && (
          <FormNumberField
            control={control}
            name="mileage"
            label="Пробег"
            suffix="км"
            inputMode="numeric"
            hint={order.mileage ? `При ремонте было ${formatMileage(order.mileage)}` : undefined}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function NewWarrantyOrderScreen(): ReactNode {
  const { order } = useOrder(useRouteParams('NewWarrantyOrder').orderId);
  // The warranty follows a vehicle to its new owner.
  const clientId = useRow('vehicles', order?.vehicle_id)?.client_id ?? order?.client_id;

  return order && clientId ? (
    <WarrantyOrderForm order={order} clientId={clientId} />
  ) : (
    <MissingRecordScreen title={TITLE} />
  );
}

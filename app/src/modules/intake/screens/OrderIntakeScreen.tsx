import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  Card,
  DraftNotice,
  FormNumberField,
  FormTextField,
  MissingRecordScreen,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { PromisedTimeField } from '../../../ui/fields/PromisedTimeField';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { DamageField } from '../components/DamageField';
import { useIntakeForm } from '../hooks/useIntakeForm';

function IntakeForm({ order }: { order: WorkOrder }): ReactNode {
  const { control, draftOffer, submitForm } = useIntakeForm(order);

  return (
    <StackScreen
      title="Данные приёмки"
      subtitle={formatOrderTitle(order)}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={draftOffer} />
        <FormTextField control={control} name="complaint" label="Причина обращения" multiline />
        {order.vehicle_id !== null && (
          <FormNumberField
            control={control}
            name="mileage"
            label="Пробег"
            suffix="км"
            inputMode="numeric"
          />
        )}
        <Controller
          control={control}
          name="promised_at"
          render={({ field, fieldState }) => (
            <PromisedTimeField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        {order.vehicle_id !== null && (
          <Card>
            <Controller
              control={control}
              name="damage_marks"
              render={({ field }) => <DamageField value={field.value} onChange={field.onChange} />}
            />
          </Card>
        )}
        <FormTextField
          control={control}
          name="visible_damage"
          label="Повреждения"
          hint="Всё, чего нет на схеме. Печатается в заказ-наряде"
          multiline
        />
      </ScrollContent>
    </StackScreen>
  );
}

export function OrderIntakeScreen(): ReactNode {
  const order = useRow('work_orders', useRouteParams('OrderIntake').orderId);

  return order ? <IntakeForm order={order} /> : <MissingRecordScreen title="Данные приёмки" />;
}

import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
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
import { formatMileage } from '../../clients/model/clientLabels';
import { NewOrderLines, ServiceSuggestions } from '../components/NewOrderLines';
import { OrderVehicleFields } from '../components/OrderVehicleFields';
import { useNewOrderForm } from '../hooks/useNewOrderForm';

export function NewOrderScreen(): ReactNode {
  const { control, vehicleForm, lines, setLines, isDraft, submitForm } = useNewOrderForm(
    useRouteParams('NewOrder'),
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

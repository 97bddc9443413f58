import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { fillLineDiscount } from '@domkrat/core/orders/discounts';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import {
  Button,
  DraftNotice,
  FormSwitchField,
  FormTextField,
  ScrollContent,
  StackScreen,
  ValueRow,
} from '../../../ui';
import { calculateNewLinesTotal } from '../../catalogue/model/pickerEntry';
import { formatDiscounts } from '../../orders/model/orderLabels';
import { IntakeDetails } from '../components/IntakeDetails';
import { NewOrderLines, ServiceSuggestions } from '../components/NewOrderLines';
import { OrderVehicleFields } from '../components/OrderVehicleFields';
import { OwnerNotices } from '../components/OwnerNotices';
import { useNewOrderForm } from '../hooks/useNewOrderForm';

export function NewOrderScreen(): ReactNode {
  const form = useNewOrderForm(useRouteParams('NewOrder'));
  const { control, values, ownerForm, pricing, orderId, draftOffer, submitForm } = form;
  const { lines, is_estimate } = values;

  const total = calculateNewLinesTotal(lines.map((line) => fillLineDiscount(line, pricing)));
  const footer = (
    <>
      {lines.length > 0 && (
        <ValueRow
          isTotal
          label={joinDetails(['Итого', formatDiscounts(pricing)?.toLowerCase()])}
          value={formatMoney(total)}
        />
      )}
      <Button
        label={is_estimate ? 'Сохранить расчёт' : 'Принять'}
        size="large"
        onPress={submitForm}
      />
    </>
  );

  return (
    <StackScreen
      title={is_estimate ? 'Новый расчёт' : 'Новый заказ'}
      subtitle={
        ownerForm.hasVehicle && !ownerForm.vehicle
          ? 'Для поиска хватит трёх цифр номера'
          : undefined
      }
      footer={footer}
    >
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={draftOffer} />
        <OrderVehicleFields form={ownerForm} />
        <OwnerNotices form={ownerForm} ownOrderId={orderId} />
        <FormTextField
          control={control}
          name="complaint"
          label="Причина обращения"
          hint={ownerForm.hasVehicle ? undefined : 'Что принесли и что нужно сделать'}
        />
        <ServiceSuggestions form={form} />
        <NewOrderLines form={form} />
        <IntakeDetails form={form} />
        <FormSwitchField
          control={control}
          name="is_estimate"
          label="Предварительный расчёт"
          hint="Не попадёт на доску и не спишет запчасти"
        />
      </ScrollContent>
    </StackScreen>
  );
}

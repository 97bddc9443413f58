import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  DraftNotice,
  FormMoneyField,
  FormSelectField,
  MissingRecordScreen,
  Notice,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { TyreSetFields } from '../components/TyreSetFields';
import { useTyreIntakeForm, type TyreIntakeForm } from '../hooks/useTyreIntakeForm';

const FEE_LABEL = 'Плата за хранение';

function FeeField({ intake }: { intake: TyreIntakeForm }): ReactNode {
  const { form, canAddFee, hasFeeLine, feeServices } = intake;
  const hint = hasFeeLine ? 'В заказе уже есть плата за хранение' : 'Добавится в заказ как работа';

  if (!canAddFee) {
    return (
      <Notice
        tone="neutral"
        message="Заказ закрыт. Если за хранение ещё не платили, оформите новый заказ."
      />
    );
  }
  if (feeServices.length === 0) {
    return (
      <FormMoneyField control={form.control} name="fee_amount" label={FEE_LABEL} hint={hint} />
    );
  }

  const options = [
    ...feeServices.map(({ id, name, price }) => ({
      value: id,
      label: `${formatMoney(price)} · ${name}`,
    })),
    { value: null, label: 'Не добавлять' },
  ];
  return (
    <FormSelectField
      control={form.control}
      name="fee_service_id"
      label={FEE_LABEL}
      hint={hint}
      options={options}
    />
  );
}

function IntakeForm({ order }: { order: WorkOrder }): ReactNode {
  const intake = useTyreIntakeForm(order);

  return (
    <StackScreen
      title="Шины на хранение"
      subtitle={formatOrderTitle(order)}
      footer={<Button label="Принять на хранение" size="large" onPress={intake.submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={intake.draftOffer} />
        <TyreSetFields form={intake.form} feeField={<FeeField intake={intake} />} />
      </ScrollContent>
    </StackScreen>
  );
}

export function TyreIntakeScreen(): ReactNode {
  const order = useRow('work_orders', useRouteParams('TyreIntake').orderId);

  return order ? <IntakeForm order={order} /> : <MissingRecordScreen title="Шины на хранение" />;
}

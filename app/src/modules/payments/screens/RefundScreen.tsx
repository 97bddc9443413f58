import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { CreateRefundInput } from '@domkrat/core/payments/requestSchemas';
import { sumMoney } from '@domkrat/core/payments/tenders';
import { zodResolver } from '@hookform/resolvers/zod';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { getCodeMessage } from '../../../api/getErrorMessage';
import { useMoneyWrite } from '../../../api/legacy/useMoneyWrite';
import { useServerQuery } from '../../../api/legacy/useServerQuery';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRouteParams } from '../../../navigation/routeParams';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { useIsOnline, useRow } from '../../../sync/useCache';
import {
  Button,
  Notice,
  QueryContent,
  ScrollContent,
  StackScreen,
  StateMessage,
} from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import { OpenShiftSheet } from '../../shifts/components/OpenShiftSheet';
import { useOpenShift } from '../../shifts/hooks/useOpenShift';
import { ClosedShiftNotice } from '../components/ClosedShiftNotice';
import { RefundFields } from '../components/refunds/RefundFields';
import { reportFirstIssue } from '../components/reportFirstIssue';
import { formatTender } from '../model/paymentLabels';
import { createRefundFormSchema, getDefaultRefundValues, isRefundable } from '../model/refundForm';
import { buildRefundRequest, getRefundScope } from '../services/paymentRequests';

function confirmRefund({ tenders }: CreateRefundInput): Promise<boolean> {
  const warning = 'Касса пробьёт чек возврата, отменить его нельзя.';

  return requestConfirmation({
    title: tenders.length > 0 ? `Вернуть ${formatMoney(sumMoney(tenders))}?` : 'Вернуть позиции?',
    message: [...tenders.map(formatTender), warning].join('. '),
    confirmLabel: 'Вернуть',
    isDestructive: true,
  });
}

function RefundForm({ order }: { order: WorkOrder }): ReactNode {
  const isOnline = useIsOnline();
  const openShift = useOpenShift();
  const [isOpeningShift, setIsOpeningShift] = useState(false);
  const { sendWrite, isSending, unconfirmedWrite } = useMoneyWrite(getRefundScope(order.id));

  const refundSchema = createRefundFormSchema(order);

  // The fields depend on each other, so they are one form value that is validated as a whole.
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ refund: refundSchema })),
    defaultValues: { refund: getDefaultRefundValues(order) },
  });
  const { value, onChange } = useController({ control, name: 'refund' }).field;
  const exitForm = useFormExit(formState.isDirty && !unconfirmedWrite);

  async function saveRefund({ refund }: { refund: CreateRefundInput }): Promise<boolean> {
    const description = `Возврат ${formatMoney(sumMoney(refund.tenders))}, заказ ${formatOrderNumber(order)}`;

    if (!(await confirmRefund(refund))) {
      return false;
    }
    return (await sendWrite(buildRefundRequest(order.id, refund), description)) !== null;
  }

  const submitForm = useFormSubmit(handleSubmit, saveRefund, () => {
    showToast('success', 'Возврат оформлен');
    exitForm();
  });

  const isEditable = !unconfirmedWrite && isRefundable(order);
  return (
    <StackScreen
      title="Возврат"
      subtitle={`Заказ-наряд ${formatOrderNumber(order)}`}
      footer={
        isEditable && (
          <Button
            label="Оформить возврат"
            size="large"
            isLoading={isSending}
            isDisabled={!isOnline || !openShift}
            onPress={() => {
              reportFirstIssue(refundSchema, value);
              return submitForm();
            }}
          />
        )
      }
    >
      <ScrollContent isRefreshable={false}>
        {unconfirmedWrite && (
          <UnconfirmedWriteNotice write={unconfirmedWrite} onConfirmed={() => exitForm()} />
        )}
        {isEditable && (
          <>
            {!isOnline && <Notice tone="warning" message={getCodeMessage({ code: 'offline' })} />}
            {!openShift && <ClosedShiftNotice onOpenShift={() => setIsOpeningShift(true)} />}
            <RefundFields
              order={order}
              values={value}
              errors={formState.errors.refund}
              onChange={onChange}
            />
          </>
        )}
        {!isEditable && !unconfirmedWrite && (
          <StateMessage
            icon={ArrowUUpLeftIcon}
            tone="neutral"
            title="Возвращать нечего"
            hint="По этому заказу не было оплат или всё уже возвращено."
          />
        )}
      </ScrollContent>
      {isOpeningShift && <OpenShiftSheet onClose={() => setIsOpeningShift(false)} />}
    </StackScreen>
  );
}

export function RefundScreen(): ReactNode {
  const { orderId } = useRouteParams('Refund');
  const cachedOrder = useRow('work_orders', orderId);
  const query = useServerQuery<WorkOrder>(`/orders/${orderId}`, {}, { enabled: !cachedOrder });
  const order = cachedOrder ?? query.data;

  return order ? (
    <RefundForm order={order} />
  ) : (
    <StackScreen title="Возврат">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}

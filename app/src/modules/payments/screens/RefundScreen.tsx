import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { useState, type ReactNode } from 'react';
import { getCodeMessage } from '../../../api/getErrorMessage';
import { useRouteParams } from '../../../navigation/routeParams';
import { useIsOnline } from '../../../sync/useCache';
import {
  Button,
  Notice,
  QueryContent,
  ScrollContent,
  StackScreen,
  StateMessage,
} from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { useOrder } from '../../orders/hooks/useOrder';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { OpenShiftSheet } from '../../shifts/components/OpenShiftSheet';
import { useOpenShift } from '../../shifts/hooks/useOpenShift';
import { ClosedShiftNotice } from '../components/ClosedShiftNotice';
import { RefundFields } from '../components/refunds/RefundFields';
import { useRefundForm } from '../hooks/useRefundForm';
import { isRefundable, needsReceipt } from '../model/refundForm';

function RefundForm({ order }: { order: WorkOrder }): ReactNode {
  const isOnline = useIsOnline();
  const openShift = useOpenShift();
  const [isOpeningShift, setIsOpeningShift] = useState(false);
  const { values, changeValues, errors, isSending, unconfirmedWrite, submitForm, exitForm } =
    useRefundForm(order);

  const isShiftMissing = !openShift && needsReceipt(order, values);
  const isEditable = !unconfirmedWrite && isRefundable(order);
  return (
    <StackScreen
      title="Возврат"
      subtitle={formatOrderTitle(order)}
      footer={
        isEditable && (
          <Button
            label="Оформить возврат"
            size="large"
            isLoading={isSending}
            isDisabled={!isOnline || isShiftMissing}
            onPress={submitForm}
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
            {isShiftMissing && <ClosedShiftNotice onOpenShift={() => setIsOpeningShift(true)} />}
            <RefundFields order={order} values={values} errors={errors} onChange={changeValues} />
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
  const { order, query } = useOrder(orderId);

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

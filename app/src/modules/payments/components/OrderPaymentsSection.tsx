import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Card, Divider, Section } from '../../../ui';
import { UnresolvedReceiptCard } from '../../fiscal/components/UnresolvedReceiptCard';
import { hasOpenPlan } from '../model/openPlans';
import { DebtActions } from './debts/DebtActions';
import { PlanProgress } from './instalments/PlanProgress';
import { RescheduleButton } from './instalments/RescheduleButton';
import { ScheduleList } from './instalments/ScheduleList';
import { OrderTotalsCard } from './OrderTotalsCard';
import { RefundActions } from './refunds/RefundActions';

interface Props {
  order: WorkOrder;
  /** Shown directly below the total. */
  totalControls: ReactNode;
}

/** The totals of an order with its payments, failed receipts, refund actions and plan. */
export function OrderPaymentsSection({ order, totalControls }: Props): ReactNode {
  const canRefund = useHasPermission('payments.refund');
  const canAdjust = useHasPermission('balances.adjust');
  const firstFailedReceipt = order.receipts.find(({ status }) => status === 'failed');

  return (
    <>
      <OrderTotalsCard order={order}>{totalControls}</OrderTotalsCard>
      {firstFailedReceipt && <UnresolvedReceiptCard receipt={firstFailedReceipt} />}
      {canRefund && <RefundActions order={order} />}
      {hasOpenPlan(order) && (
        <Section title={order.instalment_plan.instalments.length === 1 ? 'Отсрочка' : 'Рассрочка'}>
          <Card gap={12}>
            <PlanProgress plan={order.instalment_plan} />
            <Divider />
            <ScheduleList schedule={order.instalment_plan} />
            <RescheduleButton order={order} />
          </Card>
        </Section>
      )}
      {canAdjust && <DebtActions order={order} />}
    </>
  );
}

import { HANDOVER_ONLY_TERMS } from '@domkrat/core/payments/clientTerms';
import { isReceiptRequired } from '@domkrat/core/payments/paymentOutcome';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation, usePermissions, useRow } from '../../../sync/useCache';
import { Notice, Sheet } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { OpenShiftSheet } from '../../shifts/components/OpenShiftSheet';
import { useOpenShift } from '../../shifts/hooks/useOpenShift';
import type { PaymentResult } from '../hooks/useCheckout';
import { usePaymentWrite } from '../hooks/usePaymentWrites';
import { getOpenPlan } from '../model/openPlans';
import { getPaymentSheetTitle } from '../model/paymentLabels';
import { findPaymentRefusal } from '../model/paymentRefusal';
import { PaymentFormSheet } from './checkout/PaymentFormSheet';
import { PaymentResultSheet } from './checkout/PaymentResultSheet';
import { ClosedShiftNotice } from './ClosedShiftNotice';
import { StartRefundButton } from './refunds/StartRefundButton';

interface Props {
  orderId: string;
  /** Turns the handover switch on. It is always on at first for a ready order. */
  isHandover?: boolean;
  onClose: () => void;
}

/** Takes a payment, hands the order over, or shows the reason that prevents both. */
export function PaymentSheet({ orderId, isHandover = false, onClose }: Props): ReactNode {
  const order = useRow('work_orders', orderId);
  const client = useRow('clients', order?.client_id);
  const today = useToday();
  const permissions = usePermissions();
  const { till_mode } = useOrganisation();
  const openShift = useOpenShift();
  const moneyWrite = usePaymentWrite(orderId);
  const [isOpeningShift, setIsOpeningShift] = useState(false);
  const [formKey, setFormKey] = useState(0);
  const [result, setResult] = useState<PaymentResult | null>(null);

  if (!order) {
    return null;
  }
  if (result) {
    return <PaymentResultSheet order={order} result={result} onClose={onClose} />;
  }

  if (moneyWrite.unconfirmedWrite) {
    return (
      <Sheet title="Оплата не подтверждена" onClose={onClose}>
        <UnconfirmedWriteNotice
          write={moneyWrite.unconfirmedWrite}
          onConfirmed={({ changeAmount }) =>
            setResult({ title: 'Операция проведена', firstReceiptIndex: 0, changeAmount })
          }
        />
      </Sheet>
    );
  }

  const state = { order, client, today, openPlan: getOpenPlan(order), payments: order.payments };
  // The sync can deliver this sheet's own payment before the response to it.
  const refusal = moneyWrite.isSending ? null : findPaymentRefusal(state, permissions, till_mode);
  if (refusal) {
    return (
      <Sheet title={getPaymentSheetTitle(order)} onClose={onClose}>
        <Notice tone="warning" {...refusal} />
        {order.amount_due < 0 && <StartRefundButton orderId={orderId} onNavigate={onClose} />}
      </Sheet>
    );
  }

  if (!openShift && (order.status === 'closed' || isReceiptRequired(state, HANDOVER_ONLY_TERMS))) {
    return isOpeningShift ? (
      <OpenShiftSheet onClose={() => setIsOpeningShift(false)} />
    ) : (
      <Sheet title={getPaymentSheetTitle(order)} onClose={onClose}>
        <ClosedShiftNotice onOpenShift={() => setIsOpeningShift(true)} />
      </Sheet>
    );
  }

  const isOnlyHandoverPossible = order.amount_due === 0 || !permissions.has('till.operate');
  return (
    <PaymentFormSheet
      key={formKey}
      order={order}
      isHandover={
        order.status !== 'closed' &&
        (isHandover || isOnlyHandoverPossible || order.status === 'ready')
      }
      moneyWrite={moneyWrite}
      onSaved={setResult}
      onReset={() => setFormKey(formKey + 1)}
      onClose={onClose}
    />
  );
}

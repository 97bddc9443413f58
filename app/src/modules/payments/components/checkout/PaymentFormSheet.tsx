import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useState, type ReactNode } from 'react';
import { Button, Notice, type PressHandler } from '../../../../ui';
import { MoneyFormSheet } from '../../../../ui/MoneyFormSheet';
import { ClientDebtNotice } from '../../../orders/components/ClientDebtNotice';
import { MarkingRow } from '../../../orders/components/marking/MarkingRow';
import { MarkingSheet } from '../../../orders/components/marking/MarkingSheet';
import { UnassignedWorkPrompt } from '../../../orders/components/UnassignedWorkPrompt';
import { UnpricedPartsNotice } from '../../../orders/components/UnpricedPartsNotice';
import { useOrderMarking } from '../../../orders/hooks/useOrderMarking';
import { useUnpricedParts } from '../../../orders/hooks/useUnpricedParts';
import { isMarkingComplete } from '../../../orders/model/markedLines';
import { OpenShiftSheet } from '../../../shifts/components/OpenShiftSheet';
import { useOpenShift } from '../../../shifts/hooks/useOpenShift';
import { useCheckout, type PaymentResult } from '../../hooks/useCheckout';
import type { PaymentWrite } from '../../hooks/usePaymentWrites';
import { getSubmitLabel, hasEnteredValues } from '../../model/paymentFormValues';
import { getPaymentSheetTitle } from '../../model/paymentLabels';
import { AmountHeading } from './AmountHeading';
import { ClientTermsNotice } from './ClientTermsNotice';
import { PaymentFields } from './PaymentFields';

interface Props {
  order: WorkOrder;
  isHandover: boolean;
  moneyWrite: PaymentWrite;
  onSaved: (result: PaymentResult) => void;
  /** The parent mounts a new form for the latest order in response. */
  onReset: () => void;
  onClose: () => void;
}

export function PaymentFormSheet({
  order: latestOrder,
  isHandover,
  moneyWrite,
  onSaved,
  onReset,
  onClose,
}: Props): ReactNode {
  const { order, isAmountOutdated, form, submitForm } = useCheckout({
    latestOrder,
    isHandover,
    moneyWrite,
    onSaved,
  });
  const { state, values, preview } = form;
  const unpricedParts = useUnpricedParts(latestOrder);
  const marking = useOrderMarking(latestOrder);
  const needsCodes = values.hand_over && !isMarkingComplete(marking.entries);
  // The codes come first, before the cashier charges a card.
  const [isScanning, setIsScanning] = useState(needsCodes);
  const needsShift = !useOpenShift() && values.tenders.length > 0;
  const [isOpeningShift, setIsOpeningShift] = useState(false);

  if (isOpeningShift) {
    return <OpenShiftSheet onClose={() => setIsOpeningShift(false)} />;
  }
  if (isScanning) {
    const closeScanner = (): void => setIsScanning(false);
    return <MarkingSheet editor={marking} onContinue={closeScanner} onClose={closeScanner} />;
  }

  function getNextStep(): { submitLabel: string; onSubmit: PressHandler } {
    if (needsShift)
      return { submitLabel: 'Открыть смену', onSubmit: () => setIsOpeningShift(true) };
    if (needsCodes)
      return { submitLabel: 'Отсканировать коды', onSubmit: () => setIsScanning(true) };

    return { submitLabel: getSubmitLabel(state, values), onSubmit: submitForm };
  }

  return (
    <MoneyFormSheet
      title={getPaymentSheetTitle(order)}
      {...getNextStep()}
      moneyWrite={moneyWrite}
      hasUnsavedInput={hasEnteredValues(state, values)}
      isSubmitDisabled={values.hand_over && unpricedParts.length > 0}
      onClose={onClose}
    >
      {isAmountOutdated && !moneyWrite.isSending && (
        <Notice
          tone="warning"
          title="Заказ изменился"
          message={`Теперь к оплате ${formatMoney(latestOrder.amount_due)}.`}
        >
          <Button label="Обновить сумму" variant="outlined" size="small" onPress={onReset} />
        </Notice>
      )}
      <UnpricedPartsNotice lines={unpricedParts} />
      {order.status !== 'closed' && <ClientDebtNotice clientId={order.client_id} />}
      {values.hand_over && <UnassignedWorkPrompt order={latestOrder} />}
      {order.amount_due > 0 ? (
        <AmountHeading
          label={
            state.openPlan && state.openPlan.instalments.length > 1
              ? 'Остаток по рассрочке'
              : 'К оплате'
          }
          amount={preview.amountDue}
        />
      ) : (
        <Notice
          tone="success"
          title="Доплата не нужна"
          message="После выдачи заказ будет закрыт, и его состав нельзя будет изменить."
        />
      )}
      {needsCodes && <MarkingRow entries={marking.entries} onPress={() => setIsScanning(true)} />}
      <ClientTermsNotice form={form} />
      <PaymentFields form={form} order={order} />
    </MoneyFormSheet>
  );
}

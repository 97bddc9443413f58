import { useState, type ReactNode } from 'react';
import { MarkingSheet } from '../../orders/components/marking/MarkingSheet';
import { isMarkingComplete, type MarkingEditor } from '../../orders/model/markedLines';
import { OpenShiftSheet } from '../../shifts/components/OpenShiftSheet';
import { useOpenShift } from '../../shifts/hooks/useOpenShift';
import type { SaleCheckoutOptions } from '../hooks/useSaleCheckout';
import { SalePaymentSheet } from './SalePaymentSheet';

interface Props extends SaleCheckoutOptions {
  marking: MarkingEditor;
  onClose: () => void;
}

/** Asks for any missing codes and for an open shift, then takes the payment. */
export function CheckoutSteps({ marking, ...paymentProps }: Props): ReactNode {
  const { onClose } = paymentProps;
  const openShift = useOpenShift();
  const [isScanning, setIsScanning] = useState(!isMarkingComplete(marking.entries));
  const [isOpeningShift, setIsOpeningShift] = useState(!openShift);

  if (isScanning) {
    return (
      <MarkingSheet editor={marking} onContinue={() => setIsScanning(false)} onClose={onClose} />
    );
  }
  if (isOpeningShift && !openShift) {
    return <OpenShiftSheet onOpened={() => setIsOpeningShift(false)} onClose={onClose} />;
  }
  return <SalePaymentSheet {...paymentProps} />;
}

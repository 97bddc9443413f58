import type { TenderMethod } from '@domkrat/core/payments/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useInterruptionLock } from '../../../stores/interruptionStore';
import { ScrollContent, StackScreen } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { PaymentResultSheet } from '../../payments/components/checkout/PaymentResultSheet';
import { useOpenShift } from '../../shifts/hooks/useOpenShift';
import { formatShiftNumber } from '../../shifts/model/shiftLabels';
import { BasketContent } from '../components/BasketContent';
import { CheckoutSteps } from '../components/CheckoutSteps';
import { SaleFooter } from '../components/SaleFooter';
import { useBasket } from '../hooks/useBasket';
import { useSaleWrite, type SaleResult } from '../hooks/useSaleWrite';

function CounterSale({ onFinished }: { onFinished: () => void }): ReactNode {
  const isFocused = useIsFocused();
  const shift = useOpenShift();
  const [method, setMethod] = useState<TenderMethod | null>(null);
  const moneyWrite = useSaleWrite();
  const basket = useBasket(moneyWrite.unconfirmedWrite);
  const [result, setResult] = useState<Partial<SaleResult>>({});
  useInterruptionLock(isFocused);

  const subtitle = shift ? formatShiftNumber(shift) : 'Смена не открыта';
  // The sync also delivers a sale whose write was confirmed on another screen.
  const order = basket.soldOrder ?? result.order;
  const isSold = order !== undefined && !moneyWrite.isSending;

  function finishSale(saleResult: Partial<SaleResult>): void {
    basket.draft.clearDraft();
    setMethod(null);
    setResult(saleResult);
  }

  // A discarded sale returns to its basket, not to its payment sheet.
  if (moneyWrite.unconfirmedWrite && method) {
    setMethod(null);
  }

  if (moneyWrite.unconfirmedWrite) {
    return (
      <StackScreen title="Продажа" subtitle={subtitle}>
        <ScrollContent>
          <UnconfirmedWriteNotice
            write={moneyWrite.unconfirmedWrite}
            onConfirmed={({ changeAmount }) => finishSale({ changeAmount })}
          />
        </ScrollContent>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title="Продажа"
      subtitle={subtitle}
      footer={<SaleFooter sale={basket.sale} onSelectMethod={setMethod} />}
    >
      <BasketContent basket={basket} isPaying={method !== null || isSold} />
      {method && !isSold && (
        <CheckoutSteps
          latestSale={basket.sale}
          marking={basket.marking}
          method={method}
          moneyWrite={moneyWrite}
          onSold={finishSale}
          onClose={() => setMethod(null)}
        />
      )}
      {isSold && isFocused && (
        <PaymentResultSheet
          order={order}
          result={{
            title: formatOrderTitle(order),
            firstReceiptIndex: 0,
            moneyAmount: order.paid,
            changeAmount: result.changeAmount,
          }}
          onClose={onFinished}
        />
      )}
    </StackScreen>
  );
}

export function CounterSaleScreen(): ReactNode {
  const [saleCount, setSaleCount] = useState(0);

  return <CounterSale key={saleCount} onFinished={() => setSaleCount(saleCount + 1)} />;
}

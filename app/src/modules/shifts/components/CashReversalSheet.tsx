import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { CashCollection } from '@domkrat/core/shifts/schemas';
import type { ReactNode } from 'react';
import { Card, Text, ValueRow } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useCashReversalWrite } from '../hooks/useShiftWrites';
import { getReversalTitle } from '../model/shiftLabels';

const COLLECTION_TEXTS = {
  amountLabel: 'Вернётся в кассу',
  submitLabel: 'Отменить инкассацию',
};

const DEPOSIT_TEXTS = {
  amountLabel: 'Уйдёт из кассы',
  submitLabel: 'Отменить внесение',
};

interface Props {
  transfer: CashCollection;
  onClose: () => void;
}

export function CashReversalSheet({ transfer, onClose }: Props): ReactNode {
  const moneyWrite = useCashReversalWrite(transfer);
  const { amountLabel, submitLabel } =
    transfer.kind === 'deposit' ? DEPOSIT_TEXTS : COLLECTION_TEXTS;
  const amountText = formatMoney(Math.abs(transfer.amount));

  async function reverseTransfer(): Promise<void> {
    if (await moneyWrite.sendWrite()) {
      onClose();
    }
  }

  return (
    <MoneyFormSheet
      title={getReversalTitle(transfer)}
      submitLabel={submitLabel}
      moneyWrite={moneyWrite}
      hasUnsavedInput={false}
      onSubmit={reverseTransfer}
      onClose={onClose}
    >
      <Card>
        <ValueRow isTotal label={amountLabel} value={amountText} />
      </Card>
      <Text color="secondary">Запись останется в истории, но не войдёт в итоги смены.</Text>
    </MoneyFormSheet>
  );
}

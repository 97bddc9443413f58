import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { CashCollection } from '@domkrat/core/shifts/schemas';
import type { ReactNode } from 'react';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useMoneyWrite } from '../../../api/legacy/useMoneyWrite';
import { Card, Text, ValueRow } from '../../../ui';
import { buildCashReversalRequest } from '../services/shiftRequests';

const COLLECTION_TEXTS = {
  title: 'Отмена инкассации',
  amountLabel: 'Вернётся в кассу',
  submitLabel: 'Отменить инкассацию',
};

const DEPOSIT_TEXTS = {
  title: 'Отмена внесения',
  amountLabel: 'Уйдёт из кассы',
  submitLabel: 'Отменить внесение',
};

interface Props {
  transfer: CashCollection;
  onClose: () => void;
}

export function CashReversalSheet({ transfer, onClose }: Props): ReactNode {
  const moneyWrite = useMoneyWrite(`cash-reversal:${transfer.id}`);
  const { title, amountLabel, submitLabel } =
    transfer.kind === 'deposit' ? DEPOSIT_TEXTS : COLLECTION_TEXTS;
  const amountText = formatMoney(Math.abs(transfer.amount));

  async function reverseTransfer(): Promise<void> {
    const request = buildCashReversalRequest(transfer.id);
    if (await moneyWrite.sendWrite(request, `${title} ${amountText}`)) {
      onClose();
    }
  }

  return (
    <MoneyFormSheet
      title={title}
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

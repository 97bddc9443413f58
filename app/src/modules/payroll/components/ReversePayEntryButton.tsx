import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { PayEntry } from '@domkrat/core/payroll/schemas';
import type { ReactNode } from 'react';
import { UnconfirmedWriteNotice } from '../../../api/UnconfirmedWriteNotice';
import { useMoneyWrite } from '../../../api/useMoneyWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { Button } from '../../../ui';
import { getPayEntryTitle } from '../payLabels';
import { buildReversePayEntryRequest } from '../services/payrollRequests';

interface Props {
  entry: PayEntry;
  onReversed: () => void;
}

export function ReversePayEntryButton({ entry, onReversed }: Props): ReactNode {
  const { sendWrite, isSending, unconfirmedWrite } = useMoneyWrite(`pay-reversal:${entry.id}`);

  async function reverseEntry(): Promise<void> {
    const description = `${getPayEntryTitle(entry)} ${formatMoney(entry.amount)}`;
    const consequence =
      entry.payment_source === 'till'
        ? 'Верните наличные в кассу: сумма добавится в открытую смену.'
        : 'Запись останется в истории, но не войдёт в расчёт.';

    const isConfirmed = await requestConfirmation({
      title: 'Отменить запись?',
      message: `${description}. ${consequence}`,
      confirmLabel: 'Да, отменить',
      cancelLabel: 'Оставить',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await sendWrite(buildReversePayEntryRequest(entry.id), `Отмена записи «${description}»`))
    ) {
      onReversed();
    }
  }

  return unconfirmedWrite ? (
    <UnconfirmedWriteNotice write={unconfirmedWrite} onConfirmed={onReversed} />
  ) : (
    <Button
      label="Отменить запись"
      variant="destructiveText"
      isLoading={isSending}
      onPress={reverseEntry}
    />
  );
}

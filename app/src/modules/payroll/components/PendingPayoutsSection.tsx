import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatPayEntryPurpose, isAwaitingConfirmation } from '@domkrat/core/payroll/payEntries';
import type { PayEntry } from '@domkrat/core/payroll/schemas';
import { sortBy } from 'es-toolkit';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { useRow, useRows } from '../../../sync/useCache';
import { Button, Notice, Section, Text } from '../../../ui';
import { useConfirmPayoutWrite } from '../hooks/usePayrollWrites';

function PendingPayoutCard({ payout }: { payout: PayEntry }): ReactNode {
  const formatInstant = useDateTimeFormatter();
  const author = useRow('employees', payout.created_by);
  const { sendWrite, isSending } = useConfirmPayoutWrite(payout.id);

  async function confirmPayout(): Promise<void> {
    const isReceived = await requestConfirmation({
      title: `Вы получили ${formatMoney(payout.amount)}?`,
      message: 'Отменить подтверждение будет нельзя. Если сумма другая, скажите руководителю.',
      confirmLabel: 'Да, деньги у меня',
      cancelLabel: 'Ещё нет',
    });

    if (isReceived && (await sendWrite())) {
      showToast('success', 'Выплата подтверждена');
    }
  }

  return (
    <Notice
      tone="warning"
      icon={HandCoinsIcon}
      title={formatPayEntryPurpose(payout)}
      value={formatMoney(payout.amount)}
      message={payout.comment}
    >
      <Text variant="detail" color="secondary">
        {joinDetails([author?.name, formatInstant(payout.created_at)])}
      </Text>
      <Button
        label="Подтвердить получение"
        variant="outlined"
        size="small"
        isLoading={isSending}
        onPress={confirmPayout}
      />
    </Notice>
  );
}

/** The signed-in employee's payouts that await confirmation. Renders nothing when there are none. */
export function PendingPayoutsSection(): ReactNode {
  const payouts = sortBy(useRows('pay_entries').filter(isAwaitingConfirmation), ['created_at']);
  if (payouts.length === 0) {
    return null;
  }

  return (
    <Section title="Подтвердите выплату">
      {payouts.map((payout) => (
        <PendingPayoutCard key={payout.id} payout={payout} />
      ))}
    </Section>
  );
}

import type { ReactNode } from 'react';
import type { MoneyWrite } from '../api/useMoneyWrite';
import { requestConfirmation } from '../stores/confirmationStore';
import { Button } from './Button';
import { UnconfirmedWriteNotice } from './UnconfirmedWriteNotice';

interface Props {
  /** Also the title of the confirmation, with a question mark. */
  label: string;
  confirmationMessage: string;
  moneyWrite: MoneyWrite;
  /** False hides the button, but not the notice of an unconfirmed reversal. */
  isReversible?: boolean;
  onReversed?: () => void;
}

/** Reverses a ledger entry after a confirmation. */
export function ReversalButton({
  label,
  confirmationMessage,
  moneyWrite: { sendWrite, isSending, unconfirmedWrite },
  isReversible = true,
  onReversed,
}: Props): ReactNode {
  async function reverseEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: confirmationMessage,
      confirmLabel: 'Да, отменить',
      cancelLabel: 'Оставить',
      isDestructive: true,
    });

    if (isConfirmed && (await sendWrite())) {
      onReversed?.();
    }
  }

  if (unconfirmedWrite) {
    return <UnconfirmedWriteNotice write={unconfirmedWrite} onConfirmed={onReversed} />;
  }
  return (
    isReversible && (
      <Button
        label={label}
        variant="destructiveText"
        isLoading={isSending}
        onPress={reverseEntry}
      />
    )
  );
}

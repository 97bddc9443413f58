import type { ReactNode } from 'react';
import { requestConfirmation } from '../../stores/confirmationStore';
import type { OnlineWriteRequest } from '../../sync/onlineWrites';
import { Button } from '../../ui';
import { UnconfirmedWriteNotice } from '../../ui/UnconfirmedWriteNotice';
import { useMoneyWrite } from './useMoneyWrite';

interface Props {
  /** Also the title of the confirmation, with a question mark. */
  label: string;
  confirmationMessage: string;
  /** `scope`, `request` and `description` are those of `useMoneyWrite`. */
  scope: string;
  request: OnlineWriteRequest;
  description: string;
  /** False hides the button, but not the notice of an unconfirmed reversal. */
  isReversible?: boolean;
  onReversed?: () => void;
}

/** Reverses a ledger entry after a confirmation. */
export function ReversalButton({
  label,
  confirmationMessage,
  scope,
  request,
  description,
  isReversible = true,
  onReversed,
}: Props): ReactNode {
  const { sendWrite, isSending, unconfirmedWrite } = useMoneyWrite(scope);

  async function reverseEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: confirmationMessage,
      confirmLabel: 'Да, отменить',
      cancelLabel: 'Оставить',
      isDestructive: true,
    });

    if (isConfirmed && (await sendWrite(request, description))) {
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

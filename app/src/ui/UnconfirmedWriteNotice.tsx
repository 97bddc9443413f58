import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WriteStatus } from '@domkrat/core/sync/writeStatus';
import { useState, type ReactNode } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { useSession } from '../session/SessionContext';
import { requestConfirmation } from '../stores/confirmationStore';
import { showToast } from '../stores/toastStore';
import type { UnconfirmedWrite } from '../sync/syncState';
import { Button, Notice } from '.';

interface Props {
  write: UnconfirmedWrite;
  onConfirmed?: (write: UnconfirmedWrite) => void;
}

/** Offers to resend or discard a write only after the server has said that it never arrived. */
export function UnconfirmedWriteNotice({ write, onConfirmed }: Props): ReactNode {
  const { sync } = useSession();
  const { runAction, isRunning } = useAsyncAction();
  const [isNotReceived, setIsNotReceived] = useState(false);
  const { description, changeAmount = 0 } = write;

  /** `status` is null after a failed request, which leaves the outcome unknown again. */
  function showStatus(status: WriteStatus['status'] | null): void {
    setIsNotReceived(status === 'not_received');

    if (status === 'discarded') {
      showToast('success', 'Операция отменена', description);
    } else if (status === 'applied') {
      const changeText = changeAmount > 0 && `сдача ${formatMoney(changeAmount)}`;
      showToast('success', 'Операция проведена', joinDetails([description, changeText]));
      onConfirmed?.(write);
    }
  }

  async function checkWrite(): Promise<void> {
    showStatus(await runAction(() => sync.checkMoneyWrite(write)));
  }

  async function resendWrite(): Promise<void> {
    const response = await runAction(() => sync.resendMoneyWrite(write));
    showStatus(response && 'applied');
  }

  async function discardWrite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Отменить операцию?',
      message: `${description}. Она не попадёт в учёт, даже если дойдёт до сервера позже.`,
      confirmLabel: 'Да, отменить',
      cancelLabel: 'Оставить',
      isDestructive: true,
    });

    if (isConfirmed) {
      showStatus(await runAction(() => sync.discardMoneyWrite(write)));
    }
  }

  return isNotReceived ? (
    <Notice
      tone="warning"
      title="Операция не дошла до сервера"
      message={`${description}. Если её уже провёл коллега или она больше не нужна, отмените её.`}
    >
      <Button label="Отправить ещё раз" isLoading={isRunning} onPress={resendWrite} />
      <Button
        label="Отменить операцию"
        variant="destructiveText"
        isDisabled={isRunning}
        onPress={discardWrite}
      />
    </Notice>
  ) : (
    <Notice
      tone="warning"
      title="Нет ответа от сервера"
      message={`${description}. Неизвестно, прошла ли операция. Не повторяйте её, пока не проверите.`}
    >
      <Button label="Проверить" isLoading={isRunning} onPress={checkWrite} />
    </Notice>
  );
}

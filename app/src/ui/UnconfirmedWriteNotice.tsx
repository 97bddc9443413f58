import type { ReactNode } from 'react';
import { useAsyncAction } from '../common/useAsyncAction';
import { useSession } from '../session/SessionContext';
import { showToast } from '../stores/toastStore';
import type { UnconfirmedWrite } from '../sync/syncState';
import { Button, Notice } from '.';

interface Props {
  write: UnconfirmedWrite;
  onConfirmed?: () => void;
}

export function UnconfirmedWriteNotice({ write, onConfirmed }: Props): ReactNode {
  const { sync } = useSession();
  const { runAction, isRunning } = useAsyncAction();

  async function resendWrite(): Promise<void> {
    if (await runAction(() => sync.resendMoneyWrite(write))) {
      showToast('success', 'Операция проведена', write.description);
      onConfirmed?.();
    }
  }

  return (
    <Notice
      tone="warning"
      title="Нет ответа от сервера"
      message={`${write.description}. Неизвестно, прошла ли операция. Отправьте её ещё раз: дважды она не проведётся.`}
    >
      <Button label="Отправить ещё раз" isLoading={isRunning} onPress={resendWrite} />
    </Notice>
  );
}

import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import type { MoneyWriteState } from '../api/useMoneyWrite';
import { useIsOnline } from '../sync/useCache';
import { Button, Notice, Sheet, type PressHandler } from '.';
import { UnconfirmedWriteNotice } from './UnconfirmedWriteNotice';

interface Props {
  title: string;
  submitLabel: string;
  moneyWrite: MoneyWriteState;
  hasUnsavedInput: boolean;
  isSubmitDisabled?: boolean;
  onSubmit: PressHandler;
  /** Called after an unconfirmed write proves applied or is resent. The default is `onClose`. */
  onResent?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The sheet of a form that moves money. Offline it refuses with the reason, and while the outcome
 * of its last write is unknown it offers only to resolve that write.
 */
export function MoneyFormSheet({
  title,
  submitLabel,
  moneyWrite: { unconfirmedWrite, isSending },
  hasUnsavedInput,
  isSubmitDisabled = false,
  onSubmit,
  onClose,
  onResent = onClose,
  children,
}: Props): ReactNode {
  const isOnline = useIsOnline();

  if (unconfirmedWrite) {
    return (
      <Sheet title={title} onClose={onClose}>
        <UnconfirmedWriteNotice write={unconfirmedWrite} onConfirmed={onResent} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedInput={hasUnsavedInput}
      footer={
        <Button
          label={submitLabel}
          size="large"
          isLoading={isSending}
          isDisabled={!isOnline || isSubmitDisabled}
          onPress={onSubmit}
        />
      }
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon={CloudSlashIcon}
          title="Нет связи"
          message="Операции с деньгами проводятся только при подключении, чтобы суммы у всех совпадали."
        />
      )}
      {children}
    </Sheet>
  );
}

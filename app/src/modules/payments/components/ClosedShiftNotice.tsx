import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Notice } from '../../../ui';

export function ClosedShiftNotice({ onOpenShift }: { onOpenShift: () => void }): ReactNode {
  const canOpenShift = useHasPermission('till.operate');
  const advice = canOpenShift ? 'Откройте её, чтобы продолжить.' : 'Попросите кассира открыть её.';

  return (
    <Notice
      tone="warning"
      icon={CashRegisterIcon}
      title="Смена не открыта"
      message={`Чеки пробиваются только в открытой смене. ${advice}`}
    >
      {canOpenShift && <Button label="Открыть смену" onPress={onOpenShift} />}
    </Notice>
  );
}

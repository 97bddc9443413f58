import type { CashShift } from '@domkrat/core/shifts/schemas';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../../sync/useCache';
import { Button, Text } from '../../../ui';
import { useBlockingReceipts } from '../hooks/useBlockingReceipts';
import { describeBlockedClose } from '../model/shiftLabels';
import { CloseShiftSheet } from './CloseShiftSheet';

export function CloseShiftButton({ shift }: { shift: CashShift }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOnline = useIsOnline();
  const receiptCount = useBlockingReceipts(shift.id).length;
  const isBlocked = !isOnline || receiptCount > 0;

  return (
    <>
      {isBlocked && (
        <Text variant="detail" color="secondary" align="center">
          {isOnline
            ? describeBlockedClose(receiptCount)
            : 'Смену нельзя закрыть без связи с сервером'}
        </Text>
      )}
      <Button
        label="Закрыть смену"
        size="large"
        isDisabled={isBlocked}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CloseShiftSheet shift={shift} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

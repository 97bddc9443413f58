import {
  CASH_COLLECTION_LABELS,
  CASH_TRANSFER_KINDS,
  type CashShift,
  type CashTransferKind,
} from '@domkrat/core/shifts/schemas';
import { useState, type ReactNode } from 'react';
import { showToast } from '../../../stores/toastStore';
import { Button, Row } from '../../../ui';
import { useXReportWrite } from '../hooks/useShiftWrites';
import { CashTransferSheet } from './CashTransferSheet';

export function ShiftActions({ shift }: { shift: CashShift }): ReactNode {
  const [transferKind, setTransferKind] = useState<CashTransferKind | null>(null);
  const { sendWrite, isSending } = useXReportWrite(shift.id);

  async function printXReport(): Promise<void> {
    if (await sendWrite()) {
      showToast('success', 'X-отчёт напечатан на кассе');
    }
  }

  return (
    <>
      <Row wrap>
        {CASH_TRANSFER_KINDS.map((kind) => (
          <Button
            key={kind}
            fill
            label={CASH_COLLECTION_LABELS[kind]}
            variant="outlined"
            size="small"
            onPress={() => setTransferKind(kind)}
          />
        ))}
        <Button
          fill
          label="X-отчёт"
          variant="outlined"
          size="small"
          isLoading={isSending}
          onPress={printXReport}
        />
      </Row>
      {transferKind && (
        <CashTransferSheet
          shift={shift}
          kind={transferKind}
          onClose={() => setTransferKind(null)}
        />
      )}
    </>
  );
}

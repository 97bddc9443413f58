import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactNode } from 'react';
import { showToast } from '../../../stores/toastStore';
import { useHasPermission, useRows } from '../../../sync/useCache';
import { Button, Notice } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { usePrintingRetryWrite } from '../hooks/useShiftWrites';
import { useUnconfirmedWrites } from '../hooks/useUnconfirmedWrites';
import {
  findPrintingProblem,
  listPrintingProblems,
  type PrintingProblem,
} from '../model/printingProblems';

function PrintingNotice({ shiftId, title, remedy, retryLabel }: PrintingProblem): ReactNode {
  const canRetry = useHasPermission('till.operate');
  const { sendWrite, isSending } = usePrintingRetryWrite(shiftId);

  async function retryPrinting(): Promise<void> {
    const response = await sendWrite();
    const remainingProblem = response && findPrintingProblem(response.data);

    if (remainingProblem) {
      showToast('warning', 'Пока не получилось', remainingProblem.remedy);
    }
  }

  return (
    <Notice tone="error" icon={PrinterIcon} title={title} message={remedy}>
      {canRetry && (
        <Button label={retryLabel} size="small" isLoading={isSending} onPress={retryPrinting} />
      )}
    </Notice>
  );
}

/** What needs the cashier whether or not a shift is open, each with its remedy. */
export function TillAlerts(): ReactNode {
  const unconfirmedWrites = useUnconfirmedWrites();
  const problems = listPrintingProblems(useRows('cash_shifts'));

  return (
    <>
      {unconfirmedWrites.map((write) => (
        <UnconfirmedWriteNotice key={write.idempotencyKey} write={write} />
      ))}
      {problems.map((problem) => (
        <PrintingNotice key={problem.shiftId} {...problem} />
      ))}
    </>
  );
}

import type { StatementTransfer } from '@domkrat/core/bankTransfers/schemas';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import type { LocalFile } from '../../../device/deviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { uploadBankStatement } from '../services/transferRequests';
import { useTransferWrite, type TransferWrite } from './useAccountWrites';

export type StatementRow = StatementTransfer & { id: string };

type AssignedRow = StatementRow & { client_id: string };

interface StatementImport {
  /** Undefined until a file is read. */
  rows: StatementRow[] | undefined;
  /** The rows that `recordTransfers` sends, oldest first. */
  pendingRows: AssignedRow[];
  isBusy: boolean;
  transferWrite: TransferWrite;
  pickFile: () => Promise<unknown>;
  reloadFile: () => Promise<unknown>;
  assignClient: (rowId: string, clientId: string | null) => void;
  recordTransfers: () => Promise<unknown>;
}

function isPending(row: StatementRow): row is AssignedRow {
  return !row.is_recorded && row.client_id !== null;
}

export function useStatementImport(): StatementImport {
  const { api } = useSession();
  const { files, pickers } = useDevice();
  const transferWrite = useTransferWrite();
  const { runAction, isRunning } = useAsyncAction();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [rows, setRows] = useState<StatementRow[]>();

  const pendingRows = sortBy(rows?.filter(isPending) ?? [], ['date']);

  async function readFile(newFile: LocalFile | null): Promise<void> {
    if (!newFile) {
      return;
    }

    const { transfers } = await uploadBankStatement(api, files, newFile);
    const newRows = transfers.map((transfer, index) => ({ ...transfer, id: String(index) }));
    setFile(newFile);
    setRows(
      sortBy(newRows, [(row) => Number(!isPending(row)), (row) => Number(row.client_id === null)]),
    );
  }

  function updateRow(rowId: string, changes: Partial<StatementRow>): void {
    setRows((currentRows) =>
      currentRows?.map((row) => (row.id === rowId ? { ...row, ...changes } : row)),
    );
  }

  async function sendPendingRows(): Promise<void> {
    for (const { id, ...transfer } of pendingRows) {
      if (!(await transferWrite.sendWrite(transfer))) {
        // A colleague may have recorded the transfer or cancelled its invoice meanwhile.
        return readFile(file);
      }
      updateRow(id, { is_recorded: true });
    }
    showToast('success', 'Переводы внесены');
  }

  return {
    rows,
    pendingRows,
    isBusy: isRunning,
    transferWrite,
    pickFile: () => runAction(async () => readFile(await pickers.pickDocument())),
    reloadFile: () => runAction(() => readFile(file)),
    assignClient: (rowId, client_id) =>
      updateRow(rowId, { client_id, invoice_id: null, invoice_number: null }),
    recordTransfers: () => runAction(sendPendingRows),
  };
}

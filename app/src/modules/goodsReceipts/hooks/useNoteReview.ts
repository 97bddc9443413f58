import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import type { MoneyWriteState } from '../../../api/useMoneyWrite';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useFormExit } from '../../../common/useFormExit';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { useHasPermission, useRows } from '../../../sync/useCache';
import { formatLineCount } from '../../suppliers/model/supplierLabels';
import { buildNoteLines, type NoteDraft } from '../model/noteDraft';
import {
  groupNoteLines,
  listAwaitedLines,
  type AwaitedLine,
  type NoteGroups,
} from '../model/noteGroups';
import { describeTotalCheck } from '../model/noteLabels';
import { buildHeadingInput } from '../model/receiptHeading';
import type { NoteDrafts } from './useNoteDrafts';
import { useReceiptWrite } from './useReceiptWrite';

interface NoteReview extends MoneyWriteState {
  awaitedLines: AwaitedLine[];
  groups: NoteGroups;
  submitNote: () => Promise<unknown>;
  /** Opens the file's next document, or leaves the screen. */
  finishNote: () => void;
}

function listRisks(note: NoteDraft, uncertainCount: number): string[] {
  const totalCheck = describeTotalCheck(note);
  const risks = [];

  // A repeated number is confirmed later, with the server's current data.
  if (note.posted_entry_id && !note.heading.invoice_no) {
    risks.push('Приход на эту сумму недавно уже проводили.');
  }
  if (totalCheck.color === 'error') {
    risks.push(`${totalCheck.text}.`);
  }
  if (uncertainCount > 0) {
    risks.push(`Не проверено: ${formatLineCount(uncertainCount)}. Будут созданы новые товары.`);
  }
  return risks;
}

export function useNoteReview(
  note: NoteDraft,
  { notes, draft, removeNote }: NoteDrafts,
): NoteReview {
  const orders = useRows('work_orders');
  const canCreateItems = useHasPermission('stock.edit');
  const { postReceipt, ...writeState } = useReceiptWrite();
  const { runAction } = useAsyncAction();
  const exitForm = useFormExit(!writeState.unconfirmedWrite, draft.clearDraft);

  const awaitedLines = useMemo(() => listAwaitedLines(orders), [orders]);
  const groups = useMemo(
    () => groupNoteLines(note, awaitedLines, canCreateItems),
    [note, awaitedLines, canCreateItems],
  );

  function finishNote(): void {
    if (notes.length > 1) removeNote();
    else exitForm();
  }

  async function confirmNote(): Promise<boolean> {
    const uncertainCount = groups.uncertainPortions.length;
    if (groups.portions.length === 0) {
      showToast('error', 'В накладной не осталось товаров');
      return false;
    }
    if (uncertainCount > 0 && !canCreateItems) {
      showToast(
        'error',
        'Выберите товары в разделе «Проверьте»',
        'У вас нет права создавать новые.',
      );
      return false;
    }

    const risks = listRisks(note, uncertainCount);
    return (
      risks.length === 0 ||
      requestConfirmation({
        title: 'Принять накладную?',
        message: risks.join('\n'),
        confirmLabel: 'Всё равно принять',
        cancelLabel: 'Проверить',
      })
    );
  }

  async function postNote(): Promise<void> {
    const isPosted =
      (await confirmNote()) &&
      (await postReceipt({
        id: draft.id,
        supplier_tax_id: note.supplier_tax_id,
        ...buildHeadingInput(note.heading, randomUUID()),
        ...buildNoteLines(note, groups.portions),
      }));
    if (isPosted) finishNote();
  }

  return { ...writeState, awaitedLines, groups, submitNote: () => runAction(postNote), finishNote };
}

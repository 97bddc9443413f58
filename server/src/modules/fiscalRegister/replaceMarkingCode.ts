import { sumQuantities } from '@domkrat/core/common/quantity';
import { isMarkingFailure } from '@domkrat/core/fiscal/failureReasons';
import { isOriginalSale } from '@domkrat/core/fiscal/markedPositions';
import { calculateUncodedQty } from '@domkrat/core/marking/lineMarking';
import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import type { ReplaceCodeInput } from '@domkrat/core/marking/schemas';
import { compact } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import type { FiscalDocumentRow } from '../../database/schema/fiscal';
import { orderLines, type OrderLineRow } from '../../database/schema/orders';
import { ConflictError } from '../../errors';
import { getUnresolvedReceipt } from '../fiscal/queries';
import { replaceQueuedCode } from '../fiscal/receiptAmendments';
import { retryFiscalDocument } from '../fiscal/retryFiscalDocument';
import { saveLineChanges } from '../orderLines/lineWrites';
import { acceptCode } from '../orders/marking/acceptCode';
import { createRepeatedCodeError } from '../orders/marking/codeChecks';
import { authoriseExemption } from '../orders/marking/exemptions';
import { findLastAttempt } from './worker/attempts';

/** The register may still register an attempt whose outcome is unknown, with the old code. */
async function isReplaceable(context: WriteContext, receipt: FiscalDocumentRow): Promise<boolean> {
  const lastAttempt = await findLastAttempt(context);
  const isInFlight = lastAttempt?.status === 'unknown' && lastAttempt.document_id === receipt.id;

  return isMarkingFailure(receipt.failure_reason) && !isInFlight;
}

async function acceptNewCode(
  context: WriteContext,
  line: OrderLineRow,
  code: string,
  newCode: string,
): Promise<void> {
  if (line.marking_codes.includes(newCode)) {
    throw createRepeatedCodeError(newCode);
  }
  await acceptCode(context, line, { marking_code: newCode });

  context.auditEvents.push({
    action: 'marking_code.replaced',
    entity_id: line.id,
    order_id: line.order_id,
    details: {
      name: line.name,
      previous_serial: getMarkingSerial(code),
      serial: getMarkingSerial(newCode),
    },
  });
}

function replaceLineCode(
  context: WriteContext,
  line: OrderLineRow,
  { marking_code, new_marking_code }: ReplaceCodeInput,
): Promise<void> {
  function replaceCode(codes: string[]): string[] {
    return compact(codes.map((code) => (code === marking_code ? new_marking_code : code)));
  }

  const marking_codes = replaceCode(line.marking_codes);
  return saveLineChanges(context, line.id, {
    marking_codes,
    returned_marking_codes: replaceCode(line.returned_marking_codes),
    marking_exempt_qty: calculateUncodedQty({ ...line, marking_codes }),
  });
}

/** Replaces or removes a code of a receipt that failed because of marking, and retries the receipt. */
export async function replaceMarkingCode(
  context: WriteContext,
  documentId: string,
  input: ReplaceCodeInput,
): Promise<string> {
  const { marking_code, new_marking_code, reason } = input;
  const receipt = await getUnresolvedReceipt(context, documentId);
  const positions = receipt.content.positions.filter(
    (position) => position.marking_code === marking_code,
  );

  if (!receipt.order_id || positions.length === 0 || !(await isReplaceable(context, receipt))) {
    throw new ConflictError(
      'marking_code_not_replaceable',
      `Receipt ${receipt.id} lacks marking_code, is being sent or did not fail because of marking`,
    );
  }
  if (new_marking_code !== null && !isOriginalSale(receipt)) {
    throw new ConflictError(
      'marking_code_registered',
      `Receipt ${receipt.id} repeats the code of a registered sale, so new_marking_code must be null`,
    );
  }

  // Several lines can be measured from one container.
  const lineIds = compact(positions.map((position) => position.line_id));
  for (const line of await listRowsByIds(context, orderLines, lineIds)) {
    if (new_marking_code === null) {
      const linePositions = positions.filter((position) => position.line_id === line.id);
      const qty = sumQuantities(linePositions.map((position) => position.quantity));
      authoriseExemption(context, line, { qty, reason });
    } else {
      await acceptNewCode(context, line, marking_code, new_marking_code);
    }

    if (isOriginalSale(receipt)) {
      await replaceLineCode(context, line, input);
    }
  }

  await replaceQueuedCode(context, receipt.order_id, marking_code, new_marking_code);
  return retryFiscalDocument(context, receipt.id);
}

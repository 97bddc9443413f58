import { buildRequest } from '@domkrat/core/api/buildRequest';
import { markingEndpoints } from '@domkrat/core/marking/endpoints';
import { addMarkingCode, calculateUncodedQty } from '@domkrat/core/marking/lineMarking';
import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import { applyLineChanges } from '@domkrat/core/orders/lines';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { without } from 'es-toolkit';
import {
  readPayload,
  type Operation,
  type OperationDefinition,
  type OperationDescription,
} from '../../../sync/operation';
import type { Tables, TablesDraft } from '../../../sync/tables';
import { describeOrder } from '../model/describeOrder';
import { markScannedItem, replaceLines } from '../model/orderPrediction';
import { findLine, getLineName, getLineRoute, type LineKey } from './lineOperations';

type CodePayload = LineKey & { marking_code: string };

function replaceLine(
  draft: TablesDraft,
  { orderId, lineId }: LineKey,
  changeLine: (line: OrderLine) => OrderLine,
): void {
  replaceLines(draft, orderId, (lines) =>
    lines.map((line) => (line.id === lineId ? changeLine(line) : line)),
  );
}

function describeLineEdit(key: LineKey, tables: Tables, change: string): OperationDescription {
  return { title: describeOrder(key.orderId, tables), values: [getLineName(key, tables), change] };
}

/** A unit needs either a code or an exemption, so each can stand in for a rejected other. */
function isMarkingOfLine({ lineId }: LineKey, edit: Operation): boolean {
  const marking =
    readPayload(attachCodeOperation, edit) ?? readPayload(setExemptionOperation, edit);
  return marking?.lineId === lineId;
}

const markingForm = { getRoute: getLineRoute, readsPayload: true, isSupersededBy: isMarkingOfLine };

export const attachCodeOperation: OperationDefinition<CodePayload> = {
  type: 'order.attachMarkingCode',
  form: markingForm,
  buildRequest: ({ orderId, lineId, ...body }) =>
    buildRequest(markingEndpoints.attachMarkingCode, {
      params: { id: orderId, line_id: lineId },
      body,
    }),
  describeEdit: (payload, tables) =>
    describeLineEdit(payload, tables, `Код маркировки: ${getMarkingSerial(payload.marking_code)}`),
  applyEdit(draft, { marking_code, ...key }) {
    const item_id = findLine(key, draft.tables)?.item_id;
    markScannedItem(draft, { item_id, marking_codes: [marking_code] });

    replaceLine(draft, key, (line) => {
      const { qty, marking_codes } = addMarkingCode(line, marking_code);
      return applyLineChanges({ ...line, marking_codes }, { qty });
    });
  },
};

export const removeCodeOperation: OperationDefinition<CodePayload> = {
  type: 'order.removeMarkingCode',
  buildRequest: ({ orderId, lineId, ...body }) =>
    buildRequest(markingEndpoints.removeMarkingCode, {
      params: { id: orderId, line_id: lineId },
      body,
    }),
  describeEdit: (payload, tables) =>
    describeLineEdit(payload, tables, `Убрать код: ${getMarkingSerial(payload.marking_code)}`),
  applyEdit: (draft, { marking_code, ...key }) =>
    replaceLine(draft, key, (line) => ({
      ...line,
      marking_codes: without(line.marking_codes, marking_code),
    })),
};

export const setExemptionOperation: OperationDefinition<LineKey & { reason: string | null }> = {
  type: 'order.setMarkingExemption',
  form: markingForm,
  buildRequest: ({ orderId, lineId, ...body }) =>
    buildRequest(markingEndpoints.setMarkingExemption, {
      params: { id: orderId, line_id: lineId },
      body,
    }),
  describeEdit: ({ reason, ...key }, tables) =>
    describeLineEdit(key, tables, reason ? `Без кода: ${reason}` : 'Только с кодом'),
  applyEdit: (draft, { reason, ...key }) =>
    replaceLine(draft, key, (line) => ({
      ...line,
      marking_exempt_qty: reason ? calculateUncodedQty(line) : 0,
    })),
};

export const markingOperations = [attachCodeOperation, removeCodeOperation, setExemptionOperation];

import { buildRequest } from '@domkrat/core/api/buildRequest';
import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { sumQuantities } from '@domkrat/core/common/quantity';
import {
  buildEqualDiscounts,
  calculateUnroundedTotal,
  roundLinesToTotal,
} from '@domkrat/core/orders/discounts';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import type { UpdateAllLinesInput, UpdateLineInput } from '@domkrat/core/orders/inputSchemas';
import { applyLineChanges, buildLine } from '@domkrat/core/orders/lines';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { unionBy } from 'es-toolkit';
import { describeFields } from '../../../sync/describeFields';
import {
  readPayload,
  type FormRoute,
  type Operation,
  type OperationDefinition,
} from '../../../sync/operation';
import type { Tables } from '../../../sync/tables';
import { describeOrder } from '../model/describeOrder';
import { orderFieldFormats } from '../model/fieldFormats';
import { getLinesRoute } from '../model/orderFormRoutes';
import { formatLinePricing } from '../model/orderLabels';
import {
  buildPredictedLine,
  markScannedItem,
  replaceLines,
  storeOrder,
  type IdentifiedLine,
} from '../model/orderPrediction';

export interface LineKey {
  orderId: string;
  lineId: string;
}

interface NewLines {
  orderId: string;
  lines: IdentifiedLine[];
}

export function findLine({ orderId, lineId }: LineKey, tables: Tables): OrderLine | undefined {
  return tables.work_orders.get(orderId)?.lines.find(({ id }) => id === lineId);
}

/** Returns undefined when the line can no longer be edited. */
export function getLineRoute(key: LineKey, tables: Tables): FormRoute | undefined {
  return findLine(key, tables) && getLinesRoute(key, tables);
}

export function getLineName(key: LineKey, tables: Tables): string {
  return findLine(key, tables)?.name ?? 'Позиция';
}

export function describeNewLines(orderId: string, lines: IdentifiedLine[]): string[] {
  return lines.map(
    (line) => `${line.name}: ${formatLinePricing(buildLine(orderId, line, undefined))}`,
  );
}

/** Applies an edit or a deletion of one of the new lines of a rejected `payload`. */
function mergeLineEdit(payload: NewLines, edit: Operation): NewLines | undefined {
  const patch = readPayload(updateLineOperation, edit);
  const lineId = (patch ?? readPayload(deleteLineOperation, edit))?.lineId;
  if (!payload.lines.some(({ id }) => id === lineId)) {
    return undefined;
  }

  const lines = payload.lines.flatMap((line) => {
    if (line.id !== lineId) return line;
    return patch ? { ...line, ...patch.changed_fields } : [];
  });
  return { ...payload, lines };
}

export const addLinesOperation: OperationDefinition<NewLines> = {
  type: 'order.addLines',
  form: { getRoute: getLinesRoute, mergeEdit: mergeLineEdit },
  buildRequest: ({ orderId, lines }) =>
    buildRequest(orderEndpoints.addLines, { params: { id: orderId }, body: { lines } }),
  listCreatedIds: ({ lines }) => lines.map((line) => line.id),
  describeEdit: ({ orderId, lines }, tables) => ({
    title: describeOrder(orderId, tables),
    values: describeNewLines(orderId, lines),
  }),
  applyEdit(draft, { orderId, lines: inputs }) {
    inputs.forEach((input) => markScannedItem(draft, input));
    replaceLines(draft, orderId, (lines, order) => {
      const newLines = inputs.map((input) => buildPredictedLine(draft.tables, order, input));
      return unionBy(lines, newLines, (line) => line.id);
    });
  },
};

export const updateLineOperation: OperationDefinition<LineKey & UpdateLineInput> = {
  type: 'order.updateLine',
  form: { getRoute: getLineRoute },
  patchTarget: {
    tableName: 'order_lines',
    getRowKey: ({ order_id, row_id }) => ({ orderId: order_id, lineId: row_id }),
    findRow: findLine,
  },
  buildRequest: ({ orderId, lineId, ...body }) =>
    buildRequest(orderEndpoints.updateLine, { params: { id: orderId, line_id: lineId }, body }),
  describeEdit: (payload, tables) => ({
    title: describeOrder(payload.orderId, tables),
    values: [
      getLineName(payload, tables),
      ...describeFields(payload.changed_fields, orderFieldFormats, tables),
    ],
  }),
  applyEdit: (draft, { orderId, lineId, changed_fields }) =>
    replaceLines(draft, orderId, (lines) =>
      lines.map((line) => (line.id === lineId ? applyLineChanges(line, changed_fields) : line)),
    ),
};

export const incrementLineOperation: OperationDefinition<LineKey & { qty: number }> = {
  type: 'order.incrementLine',
  form: {
    getRoute: getLineRoute,
    isSupersededBy({ lineId }, edit) {
      const patch = readPayload(updateLineOperation, edit);
      return patch
        ? patch.lineId === lineId && patch.changed_fields.qty !== undefined
        : readPayload(deleteLineOperation, edit)?.lineId === lineId;
    },
  },
  buildRequest: ({ orderId, lineId, qty }) =>
    buildRequest(orderEndpoints.incrementLine, {
      params: { id: orderId, line_id: lineId },
      body: { qty },
    }),
  describeEdit: (payload, tables) => ({
    title: describeOrder(payload.orderId, tables),
    values: [`${getLineName(payload, tables)}: ещё ${formatNumber(payload.qty)}`],
  }),
  applyEdit: (draft, { orderId, lineId, qty }) =>
    replaceLines(draft, orderId, (lines) =>
      lines.map((line) =>
        line.id === lineId ? applyLineChanges(line, { qty: sumQuantities([line.qty, qty]) }) : line,
      ),
    ),
};

export const updateAllLinesOperation: OperationDefinition<
  UpdateAllLinesInput & { orderId: string }
> = {
  type: 'order.updateAllLines',
  form: { getRoute: getLinesRoute, readsPayload: true },
  buildRequest: ({ orderId, ...body }) =>
    buildRequest(orderEndpoints.updateAllLines, { params: { id: orderId }, body }),
  describeEdit: ({ orderId, changed_fields }, tables) => ({
    title: describeOrder(orderId, tables),
    values: ['Все позиции', ...describeFields(changed_fields, orderFieldFormats, tables)],
  }),
  applyEdit(draft, { orderId, changed_fields }) {
    const order = draft.tables.work_orders.get(orderId);
    if (!order || isOrderFinished(order)) {
      return;
    }

    const { discount_pct, ...assignment } = changed_fields;
    storeOrder(draft, {
      ...order,
      ...assignment,
      ...(discount_pct !== undefined && buildEqualDiscounts(discount_pct)),
      lines: order.lines.map((line) =>
        line.is_client_part ? line : applyLineChanges(line, changed_fields),
      ),
    });
  },
};

export const roundTotalOperation: OperationDefinition<{
  orderId: string;
  target_total: number;
  expected_total: number;
}> = {
  type: 'order.roundTotal',
  form: { getRoute: getLinesRoute, readsPayload: true },
  buildRequest: ({ orderId, ...body }) =>
    buildRequest(orderEndpoints.roundTotal, { params: { id: orderId }, body }),
  describeEdit: ({ orderId, target_total }, tables) => ({
    title: describeOrder(orderId, tables),
    values: [`Округлить до ${formatMoney(target_total)}`],
  }),
  applyEdit: (draft, { orderId, target_total, expected_total }) =>
    replaceLines(draft, orderId, (lines) =>
      calculateUnroundedTotal(lines) === expected_total
        ? roundLinesToTotal(lines, target_total)
        : lines,
    ),
};

export const deleteLineOperation: OperationDefinition<LineKey> = {
  type: 'order.deleteLine',
  buildRequest: ({ orderId, lineId }) =>
    buildRequest(orderEndpoints.deleteLine, { params: { id: orderId, line_id: lineId }, body: {} }),
  describeEdit: (payload, tables) => ({
    title: describeOrder(payload.orderId, tables),
    values: [`Удалить: ${getLineName(payload, tables)}`],
  }),
  applyEdit: (draft, { orderId, lineId }) =>
    replaceLines(draft, orderId, (lines) => lines.filter((line) => line.id !== lineId)),
};

export const lineOperations = [
  addLinesOperation,
  updateLineOperation,
  incrementLineOperation,
  updateAllLinesOperation,
  roundTotalOperation,
  deleteLineOperation,
];

import { buildRequest } from '@domkrat/core/api/buildRequest';
import { applyLineChanges } from '@domkrat/core/orders/lines';
import { partEndpoints } from '@domkrat/core/parts/endpoints';
import { buildPartLine, getPartItemFields, getPartLineFields } from '@domkrat/core/parts/partRules';
import type { AddPartInput, PartFields, PricePartInput } from '@domkrat/core/parts/schemas';
import { omit } from 'es-toolkit';
import { describeFields } from '../../../sync/describeFields';
import {
  readPayload,
  type OperationDefinition,
  type OperationDescription,
} from '../../../sync/operation';
import type { Tables } from '../../../sync/tables';
import { describeOrder } from '../../orders/model/describeOrder';
import { getLinesRoute } from '../../orders/model/orderFormRoutes';
import { replaceLines } from '../../orders/model/orderPrediction';
import {
  addLinesOperation,
  deleteLineOperation,
  findLine,
} from '../../orders/services/lineOperations';
import { stockFieldFormats } from '../../stock/model/fieldFormats';
import { createItemOperation } from '../../stock/services/stockOperations';

function describePart(
  { orderId, ...part }: PartFields & { orderId: string },
  tables: Tables,
): OperationDescription {
  return {
    title: describeOrder(orderId, tables),
    values: ['Запчасть под заказ', ...describeFields(part, stockFieldFormats, tables)],
  };
}

export const addPartOperation: OperationDefinition<AddPartInput & { orderId: string; id: string }> =
  {
    type: 'order.addPart',
    form: {
      getRoute: getLinesRoute,
      mergeEdit(part, edit) {
        const correction = readPayload(pricePartOperation, edit);
        if (correction?.lineId === part.id) {
          // A part with a price of 0 is a request for a price.
          return { ...part, ...omit(correction, ['lineId']), price: correction.price || null };
        }
        return readPayload(deleteLineOperation, edit)?.lineId === part.id ? null : undefined;
      },
    },
    buildRequest: ({ orderId, ...body }) =>
      buildRequest(partEndpoints.addPart, { params: { id: orderId }, body }),
    listCreatedIds: ({ id }) => [id],
    describeEdit: describePart,
    applyEdit(draft, { orderId, ...part }, context) {
      if (!draft.tables.items.has(part.id)) {
        createItemOperation.applyEdit(draft, { ...getPartItemFields(part), id: part.id }, context);
        addLinesOperation.applyEdit(draft, { orderId, lines: [buildPartLine(part)] }, context);
      }
    },
  };

export const pricePartOperation: OperationDefinition<
  PricePartInput & { orderId: string; lineId: string }
> = {
  type: 'order.pricePart',
  form: {
    getRoute: (key, tables) => findLine(key, tables) && getLinesRoute(key, tables),
    readsPayload: true,
  },
  buildRequest: ({ orderId, lineId, ...body }) =>
    buildRequest(partEndpoints.pricePart, { params: { id: orderId, line_id: lineId }, body }),
  describeEdit: describePart,
  applyEdit(draft, { orderId, lineId, ...part }) {
    const itemId = draft.tables.work_orders
      .get(orderId)
      ?.lines.find(({ id }) => id === lineId)?.item_id;
    if (!itemId) {
      return;
    }

    const itemFields = getPartItemFields(part);
    const { sku, manufacturer } = itemFields;
    draft.updateRow('items', itemId, itemFields);
    replaceLines(draft, orderId, (lines) =>
      lines.map((line) =>
        line.id === lineId
          ? applyLineChanges({ ...line, sku, manufacturer }, getPartLineFields(part))
          : line,
      ),
    );
  },
};

export const partOperations = [addPartOperation, pricePartOperation];

import {
  addLinesOperation,
  deleteLineOperation,
  incrementLineOperation,
  updateAllLinesOperation,
  updateLineOperation,
} from '@domkrat/app/modules/orders/services/lineOperations';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import { isPurchasedPart } from '@domkrat/core/orders/lineCosts';
import { drawLines, drawShares } from '../newLines';
import {
  canBeAwaited,
  listOrders,
  pickEditableLine,
  pickEmployeeId,
  pickUnfinishedOrder,
} from '../records';
import { MANAGERS, ORDER_EDITORS, TILL_OPERATORS, type Operations, type Step } from '../step';
import { pickDiscountableOrder } from './orders';

function pickPricedLine(step: Step) {
  return pickEditableLine(step, (line) => !line.is_client_part);
}

export const lineOperations: Operations = {
  addLine: {
    roles: ORDER_EDITORS,
    run: (step) =>
      step.sendWrite(orderEndpoints.addLine, {
        params: pickUnfinishedOrder(step),
        body: drawLines(step)[0],
      }),
  },

  addLines: {
    roles: ORDER_EDITORS,
    weight: 2,
    worksOffline: true,
    run: (step) =>
      step.sendEdit(addLinesOperation, {
        orderId: pickUnfinishedOrder(step).id,
        lines: drawLines(step),
      }),
  },

  changeLineQty: {
    roles: ORDER_EDITORS,
    weight: 3,
    worksOffline: true,
    run(step) {
      const { line, key } = pickPricedLine(step);
      const changed_fields = { qty: step.random.drawQty(line.unit) };
      return step.sendEdit(updateLineOperation, { ...key, changed_fields });
    },
  },

  incrementLine: {
    roles: ORDER_EDITORS,
    worksOffline: true,
    run: (step) => step.sendEdit(incrementLineOperation, { ...pickPricedLine(step).key, qty: 1 }),
  },

  changeLineTerms: {
    roles: MANAGERS,
    weight: 3,
    worksOffline: true,
    run(step) {
      const { random, tables } = step;
      const { line, key } = pickPricedLine(step);
      const isWarranty = tables.work_orders.get(line.order_id).kind === 'warranty';
      const changes = [
        { price: random.drawAmount() },
        { mechanic_shares: drawShares(step, line.kind) },
        !isWarranty && { discount_pct: random.pickElement([5, 12.5, 100]) },
        isPurchasedPart(line) && canBeAwaited(line) && { expected_cost: random.drawAmount() },
      ];
      const changed_fields = random.pickElement(changes.filter(Boolean));
      return step.sendEdit(updateLineOperation, { ...key, changed_fields });
    },
  },

  changeAllLines: {
    roles: MANAGERS,
    worksOffline: true,
    run: (step) =>
      step.sendEdit(updateAllLinesOperation, {
        orderId: pickDiscountableOrder(step).id,
        changed_fields: step.random.pickElement([
          { discount_pct: 10 },
          { mechanic_id: pickEmployeeId(step) },
        ]),
      }),
  },

  assignMechanic: {
    roles: TILL_OPERATORS,
    run(step) {
      const { line } = pickEditableLine(step, ({ mechanic_id }) => mechanic_id === null);
      return step.sendWrite(orderEndpoints.assignMechanic, {
        params: { id: line.order_id },
        body: { mechanic_id: pickEmployeeId(step), line_ids: [line.id] },
      });
    },
  },

  deleteLine: {
    roles: ORDER_EDITORS,
    weight: 2,
    worksOffline: true,
    run: (step) => step.sendEdit(deleteLineOperation, pickPricedLine(step).key),
  },

  setLineCost: {
    roles: MANAGERS,
    weight: 2,
    run({ random, tables, sendWrite }) {
      const lines = listOrders(tables)
        .filter(({ kind }) => kind !== 'imported')
        .flatMap((order) => order.lines);
      const line = random.pickElement(lines.filter(isPurchasedPart).filter(canBeAwaited));
      return sendWrite(orderEndpoints.setLineCost, {
        params: { id: line.order_id, line_id: line.id },
        body: { cost: random.drawAmount() },
      });
    },
  },
};

import { randomUUID } from 'node:crypto';
import { roundTotalOperation } from '@domkrat/app/modules/orders/services/lineOperations';
import {
  createOrderOperation,
  updateOrderOperation,
} from '@domkrat/app/modules/orders/services/orderOperations';
import { calculateUnroundedTotal } from '@domkrat/core/orders/discounts';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { drawLines } from '../newLines';
import { isCompany, pickClient, pickEmployeeId, pickOrder, pickUnfinishedOrder } from '../records';
import { MANAGERS, ORDER_EDITORS, type Operations, type Step } from '../step';

export function pickDiscountableOrder(step: Step) {
  return pickOrder(step, (order) => !isOrderFinished(order) && order.kind === 'repair');
}

function updateOrder(step: Step, { id }, changed_fields: object) {
  return step.sendEdit(updateOrderOperation, { id, changed_fields });
}

export const orderOperations: Operations = {
  createOrder: {
    roles: ORDER_EDITORS,
    weight: 10,
    worksOffline: true,
    run: (step) =>
      step.sendEdit(createOrderOperation, {
        id: randomUUID(),
        client_id: pickClient(step, step.random.drawBoolean(25) ? isCompany : undefined).id,
        status: step.random.drawBoolean(20) ? 'draft' : 'open',
        lines: drawLines(step),
      }),
  },

  createWarrantyOrder: {
    roles: MANAGERS,
    worksOffline: true,
    run(step) {
      const original = pickOrder(
        step,
        ({ status, kind }) => status === 'closed' && kind === 'repair',
      );
      return step.sendEdit(createOrderOperation, {
        id: randomUUID(),
        client_id: original.client_id,
        original_order_id: original.id,
        is_mechanic_fault: step.random.drawBoolean(),
        lines: drawLines(step),
      });
    },
  },

  openDraft: {
    roles: ORDER_EDITORS,
    weight: 3,
    worksOffline: true,
    run(step) {
      const order = pickOrder(step, ({ status }) => status === 'draft');
      const systemStatus = step.random.pickElement(['intake', 'ready']);
      const column = [...step.tables.board_columns.values()].find(
        ({ system_status }) => system_status === systemStatus,
      );
      return updateOrder(step, order, { column_id: column.id });
    },
  },

  changeOrderClient: {
    roles: MANAGERS,
    worksOffline: true,
    expectedCodes: ['order_client_locked', 'order_invoiced'],
    run: (step) => updateOrder(step, pickUnfinishedOrder(step), { client_id: pickClient(step).id }),
  },

  changeAdvisor: {
    roles: MANAGERS,
    worksOffline: true,
    run: (step) =>
      updateOrder(step, pickUnfinishedOrder(step), { advisor_id: pickEmployeeId(step) }),
  },

  changeOrderDiscount: {
    roles: MANAGERS,
    worksOffline: true,
    run(step) {
      const field = step.random.pickElement(['service_discount_pct', 'goods_discount_pct']);
      const percent = step.random.pickElement([0, 7, 33.33, 100]);
      return updateOrder(step, pickDiscountableOrder(step), { [field]: percent });
    },
  },

  roundTotal: {
    roles: MANAGERS,
    weight: 2,
    worksOffline: true,
    run(step) {
      const order = pickDiscountableOrder(step);
      const total = calculateUnroundedTotal(order.lines);
      return step.sendEdit(roundTotalOperation, {
        orderId: order.id,
        expected_total: total,
        target_total: total - (total % 50_000),
      });
    },
  },

  cancelOrder: {
    roles: MANAGERS,
    weight: 2,
    expectedCodes: ['order_has_payments'],
    run: (step) =>
      step.sendWrite(orderEndpoints.cancelOrder, {
        params: pickUnfinishedOrder(step),
        body: { reason: 'Клиент отказался' },
      }),
  },
};

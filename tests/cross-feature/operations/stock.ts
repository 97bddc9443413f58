import { randomUUID } from 'node:crypto';
import {
  adjustmentOperation,
  createItemOperation,
  postStocktakeOperation,
  updateItemOperation,
  writeOffOperation,
} from '@domkrat/app/modules/stock/services/stockOperations';
import { pickItem, pickItems } from '../records';
import { MANAGERS, type Operations } from '../step';

export const stockOperations: Operations = {
  createItem: {
    roles: MANAGERS,
    weight: 0,
    worksOffline: true,
    run: ({ random, generateNumber, sendEdit }) =>
      sendEdit(createItemOperation, {
        id: randomUUID(),
        name: `Антифриз ${generateNumber()}`,
        unit: 'liter',
        price: random.drawAmount(),
        cost: random.pickElement([undefined, random.drawAmount()]),
        opening_qty: random.drawQty('liter'),
      }),
  },

  editItemCost: {
    roles: MANAGERS,
    weight: 2,
    worksOffline: true,
    run: (step) =>
      step.sendEdit(updateItemOperation, {
        id: pickItem(step).id,
        changed_fields: { cost: step.random.drawAmount() },
      }),
  },

  editItemPrice: {
    roles: MANAGERS,
    worksOffline: true,
    run: (step) =>
      step.sendEdit(updateItemOperation, {
        id: pickItem(step).id,
        changed_fields: { price: step.random.drawAmount() },
      }),
  },

  writeOffStock: {
    roles: ['admin'],
    weight: 2,
    worksOffline: true,
    run(step) {
      const { id, unit } = pickItem(step);
      return step.sendEdit(writeOffOperation, {
        id,
        qty: step.random.drawQty(unit),
        comment: 'Брак',
      });
    },
  },

  adjustStock: {
    roles: ['admin'],
    weight: 2,
    worksOffline: true,
    run(step) {
      const { id, unit } = pickItem(step);
      const qty = step.random.drawQty(unit) * step.random.pickElement([1, 1, -1]);
      return step.sendEdit(adjustmentOperation, { id, qty, comment: 'Пересорт' });
    },
  },

  postStocktake: {
    roles: ['admin'],
    weight: 3,
    worksOffline: true,
    run: (step) =>
      step.sendEdit(postStocktakeOperation, {
        id: randomUUID(),
        lines: pickItems(step, 3).map(({ id, unit, qty }) => {
          const counted_qty = step.random.pickElement([0, step.random.drawQty(unit), 10]);
          return {
            item_id: id,
            counted_qty,
            counted_at: step.clock.now,
            difference_qty: counted_qty - qty,
          };
        }),
      }),
  },
};

import { randomUUID } from 'node:crypto';
import {
  addPartOperation,
  pricePartOperation,
} from '@domkrat/app/modules/orderLines/services/partOperations';
import { findRow } from '@domkrat/app/sync/findRow';
import { partEndpoints } from '@domkrat/core/parts/endpoints';
import { isPartUnpriced } from '@domkrat/core/parts/partRules';
import { sortBy } from 'es-toolkit';
import { pickEditableLine, pickSupplier, pickUnfinishedOrder } from '../records';
import { MANAGERS, type Operations, type Step } from '../step';

function drawPricing(step: Step) {
  return {
    supplier_id: pickSupplier(step).id,
    expected_cost: step.random.drawAmount(),
    price: step.random.drawAmount(),
  };
}

function addPart(step: Step, pricing = {}) {
  return step.sendEdit(addPartOperation, {
    id: randomUUID(),
    orderId: pickUnfinishedOrder(step).id,
    name: `Стойка ${step.generateNumber()}`,
    qty: step.random.drawQty('piece'),
    ...pricing,
  });
}

export const partOperations: Operations = {
  addPart: {
    roles: MANAGERS,
    weight: 2,
    worksOffline: true,
    run: (step) => addPart(step, drawPricing(step)),
  },

  requestPart: { roles: ['mechanic'], worksOffline: true, run: (step) => addPart(step) },

  pricePart: {
    roles: MANAGERS,
    weight: 4,
    worksOffline: true,
    run(step) {
      const { line, key } = pickEditableLine(step, (candidate) =>
        isPartUnpriced(candidate, findRow(step.tables.items, candidate.item_id)),
      );
      const { name, qty } = line;
      return step.sendEdit(pricePartOperation, { ...key, name, qty, ...drawPricing(step) });
    },
  },

  keepUnfittedPart: {
    roles: MANAGERS,
    async run({ random, readData, sendWrite }) {
      const parts = sortBy(await readData('/unfitted-parts'), ['value']);
      await sendWrite(partEndpoints.keepUnfittedPart, { params: random.pickElement(parts) });
    },
  },
};

import {
  attachCodeOperation,
  removeCodeOperation,
  setExemptionOperation,
} from '@domkrat/app/modules/orders/services/markingOperations';
import { openContainerOperation } from '@domkrat/app/modules/stock/services/stockOperations';
import { calculateUncodedQty } from '@domkrat/core/marking/lineMarking';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import { buildMarkingCode, OIL_GTIN } from '../../support/markingFixtures';
import { buildGoodsLine } from '../../support/orderFixtures';
import { pickEditableLine, pickUnfinishedOrder } from '../records';
import { MANAGERS, ORDER_EDITORS, TILL_OPERATORS, type Operations, type Step } from '../step';

/** The shop has one marked item of each of these units: a tyre and oil from a barrel. */
export function getMarkedItem({ tables }: Step, unit: 'piece' | 'liter') {
  return [...tables.items.values()].find((item) => item.is_marked && item.unit === unit);
}

function pickTyreLine(step: Step, isSuitable: (line) => boolean = () => true) {
  const tyre = getMarkedItem(step, 'piece');
  return pickEditableLine(step, (line) => line.item_id === tyre.id && isSuitable(line));
}

export const markingOperations: Operations = {
  addUncodedTyres: {
    roles: ORDER_EDITORS,
    run: (step) =>
      step.sendWrite(orderEndpoints.addLine, {
        params: pickUnfinishedOrder(step),
        body: buildGoodsLine(getMarkedItem(step, 'piece'), 4),
      }),
  },

  attachMarkingCode: {
    roles: ORDER_EDITORS,
    worksOffline: true,
    run: (step) =>
      step.sendEdit(attachCodeOperation, {
        ...pickTyreLine(step).key,
        marking_code: buildMarkingCode(step.generateNumber()),
      }),
  },

  removeMarkingCode: {
    roles: TILL_OPERATORS,
    worksOffline: true,
    run(step) {
      const { line, key } = pickTyreLine(step, ({ marking_codes }) => marking_codes.length > 0);
      return step.sendEdit(removeCodeOperation, { ...key, marking_code: line.marking_codes[0] });
    },
  },

  exemptUncodedUnits: {
    roles: MANAGERS,
    weight: 3,
    worksOffline: true,
    run(step) {
      const { key } = pickTyreLine(
        step,
        (line) => calculateUncodedQty(line) > line.marking_exempt_qty,
      );
      return step.sendEdit(setExemptionOperation, { ...key, reason: 'Этикетка стёрта' });
    },
  },

  openContainer: {
    roles: TILL_OPERATORS,
    worksOffline: true,
    run: (step) =>
      step.sendEdit(openContainerOperation, {
        id: getMarkedItem(step, 'liter').id,
        marking_code: buildMarkingCode(step.generateNumber(), OIL_GTIN),
      }),
  },
};

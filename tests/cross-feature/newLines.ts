import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { buildMarkingCode } from '../support/markingFixtures';
import { buildGoodsLine, SERVICE_LINE } from '../support/orderFixtures';
import { canBeAwaited, pickEmployeeId, pickItem } from './records';
import type { Step } from './step';

const SHARE_PERCENTAGES = [[], [100], [100], [60, 40], [33.33, 33.34, 33.33]];

export function drawShares({ random, employees }: Step, lineKind: string) {
  const percentages = random.pickElement(
    SHARE_PERCENTAGES.filter(({ length }) => lineKind === 'service' || length <= 1),
  );
  const firstIndex = random.drawInteger(0, employees.length - 1);

  return percentages.map((share_pct, index) => ({
    employee_id: employees[(firstIndex + index) % employees.length].id,
    share_pct,
  }));
}

function drawExpectedCost({ random, role }: Step) {
  const canViewCost = role === 'admin' || role === 'director';
  return canViewCost && random.drawBoolean(30) ? random.drawAmount() : undefined;
}

function drawServiceLine(step: Step) {
  return {
    ...SERVICE_LINE,
    qty: step.random.pickElement([1, 1.5, 3]),
    price: step.random.drawAmount(),
    mechanic_shares: drawShares(step, 'service'),
  };
}

export function drawItemLine(step: Step, item = pickItem(step)) {
  const qty = step.random.drawQty(item.unit);
  const codeCount = item.is_marked && item.unit === 'piece' ? qty : 0;

  return {
    ...buildGoodsLine(item, qty),
    mechanic_id: step.random.drawBoolean() ? pickEmployeeId(step) : null,
    expected_cost: canBeAwaited(item) ? drawExpectedCost(step) : undefined,
    marking_codes: range(codeCount).map(() => buildMarkingCode(step.generateNumber())),
  };
}

function drawLineWithoutItem(step: Step) {
  const line = { kind: 'goods', name: 'Хомут', qty: step.random.drawQty('piece') };

  return step.random.drawBoolean(70)
    ? { ...line, price: step.random.drawAmount(), expected_cost: drawExpectedCost(step) }
    : { ...line, price: 0, is_client_part: true };
}

export function drawLines(step: Step) {
  return range(step.random.drawInteger(1, 3)).map(() => {
    const drawLine = step.random.drawBoolean()
      ? drawItemLine
      : step.random.pickElement([drawServiceLine, drawServiceLine, drawLineWithoutItem]);

    return { ...drawLine(step), id: randomUUID() };
  });
}

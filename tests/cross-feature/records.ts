// Ids are random, so each list is sorted by a field that is the same in every run of a seed.
import { isOrderActive, isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { sortBy } from 'es-toolkit';
import { NoCandidateError } from './random';
import type { Step } from './step';

export function listOrders(tables) {
  return sortBy(
    [...tables.work_orders.values()],
    [({ number }) => number ?? Infinity, 'created_at'],
  );
}

export function listByName(table) {
  return sortBy([...table.values()], ['name']);
}

export function pickOrder({ random, tables }: Step, isSuitable: (order) => boolean) {
  return random.pickElement(listOrders(tables).filter(isSuitable));
}

export function pickActiveOrder(step: Step, isSuitable: (order) => boolean = () => true) {
  return pickOrder(step, (order) => isOrderActive(order) && isSuitable(order));
}

export function pickUnfinishedOrder(step: Step) {
  return pickOrder(step, (order) => !isOrderFinished(order));
}

export function isSold({ status, kind }) {
  return status === 'closed' && kind !== 'imported';
}

/** Returns a line of an unfinished order, with the key by which an edit names it. */
export function pickEditableLine({ random, tables }: Step, isSuitable: (line) => boolean) {
  const orders = listOrders(tables).filter((order) => !isOrderFinished(order));
  const line = random.pickElement(orders.flatMap(({ lines }) => lines).filter(isSuitable));

  return { line, key: { orderId: line.order_id, lineId: line.id } };
}

export function pickClient({ random, tables }: Step, isSuitable: (client) => boolean = () => true) {
  return random.pickElement(listByName(tables.clients).filter(isSuitable));
}

export function isCompany({ kind }) {
  return kind === 'company';
}

export function pickSupplier({ random, tables }: Step) {
  return random.pickElement(listByName(tables.suppliers));
}

/** Prefers the few stocked items, so that many operations meet on the same lots. */
export function pickItems({ random, tables }: Step, maxCount: number) {
  const includesParts = random.drawBoolean(25);
  const items = listByName(tables.items).filter((item) => includesParts || !item.is_made_to_order);

  return random.pickElements(items, maxCount);
}

export function pickItem(step: Step) {
  return pickItems(step, 1)[0];
}

/** A count ignores awaited parts. Litres are never awaited, so their counts can be checked exactly. */
export function canBeAwaited({ unit }) {
  return unit !== 'liter';
}

export function pickEmployeeId({ random, employees }: Step) {
  return random.pickElement(employees).id;
}

export function pickPaymentSource({ random, model }: Step) {
  return model.openShiftId && random.drawBoolean() ? 'till' : 'external';
}

export function getOpenShiftId({ model }: Step) {
  if (!model.openShiftId) throw new NoCandidateError();
  return model.openShiftId;
}

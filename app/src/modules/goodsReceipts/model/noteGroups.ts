import { sumQuantities } from '@domkrat/core/common/quantity';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { partition, sortBy, uniq } from 'es-toolkit';
import { splitIntoPortions, type NoteDraft, type NoteLine, type NotePortion } from './noteDraft';

export interface AwaitedLine {
  order: WorkOrder;
  orderLine: OrderLine;
}

export interface OrderGroup {
  order: WorkOrder;
  portions: NotePortion[];
  /** The order's lines that await a part, and how many of them the note covers in full. */
  awaitedCount: number;
  coveredCount: number;
}

export interface NoteGroups {
  portions: NotePortion[];
  uncertainPortions: NotePortion[];
  orderGroups: OrderGroup[];
  stockPortions: NotePortion[];
  /** Services, and lines that did not arrive. */
  otherLines: NoteLine[];
}

export function listAwaitedLines(orders: readonly WorkOrder[]): AwaitedLine[] {
  const activeOrders = orders.filter(({ status }) => status === 'open' || status === 'ready');

  return sortBy(activeOrders, ['created_at']).flatMap((order) =>
    order.lines
      .filter((orderLine) => orderLine.shortfall_qty > 0)
      .map((orderLine) => ({ order, orderLine })),
  );
}

function buildOrderGroup(order: WorkOrder, allPortions: readonly NotePortion[]): OrderGroup {
  const coverages = order.lines
    .filter(({ shortfall_qty }) => shortfall_qty > 0)
    .map(({ id, shortfall_qty }) => {
      const portions = allPortions.filter(({ order_line_id }) => order_line_id === id);
      return {
        portions,
        isCovered: sumQuantities(portions.map(({ qty }) => qty)) >= shortfall_qty,
      };
    });

  return {
    order,
    portions: coverages.flatMap(({ portions }) => portions),
    awaitedCount: coverages.length,
    coveredCount: coverages.filter(({ isCovered }) => isCovered).length,
  };
}

export function groupNoteLines(
  note: NoteDraft,
  awaitedLines: readonly AwaitedLine[],
  canCreateItems: boolean,
): NoteGroups {
  const portions = splitIntoPortions(
    note,
    awaitedLines.map(({ orderLine: { id, item_id, shortfall_qty } }) => ({
      item_id,
      order_line_id: id,
      qty: shortfall_qty,
    })),
  );
  const [uncertainPortions, stockPortions] = partition(
    portions.filter(({ order_line_id }) => order_line_id === null),
    ({ line }) => !line.item_id && (line.suggested_item_id !== null || !canCreateItems),
  );

  return {
    portions,
    uncertainPortions,
    stockPortions,
    orderGroups: uniq(awaitedLines.map(({ order }) => order))
      .map((order) => buildOrderGroup(order, portions))
      .filter((group) => group.portions.length > 0),
    otherLines: note.lines.filter((line) => line.is_service || line.qty === 0),
  };
}

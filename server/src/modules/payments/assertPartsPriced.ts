import type { TenantContext } from '../../context';
import type { OrderLineRow } from '../../database/schema/orders';
import { ConflictError } from '../../errors';
import { listUnpricedLines } from '../orderLines/listUnpricedLines';

export async function assertPartsPriced(
  context: TenantContext,
  lines: readonly OrderLineRow[],
): Promise<void> {
  const [line] = await listUnpricedLines(context, lines);
  if (line) {
    throw new ConflictError(
      'part_price_required',
      `Order line ${line.id} is a requested part whose price is not set`,
      { line_id: line.id, name: line.name },
    );
  }
}

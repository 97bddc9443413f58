import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { Employee } from '@domkrat/core/employees/schemas';
import { isPurchasedPart } from '@domkrat/core/orders/lineCosts';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { formatLineCost, getLineCost } from '../../orders/model/lineCosts';
import { formatMechanicShares } from '../../orders/model/mechanicLabels';

interface LineContext {
  employees: readonly Employee[];
  item: Item | undefined;
  canViewCost: boolean;
  isOrderFinished: boolean;
}

/** The storage location of a part in stock replaces its cost, unless that cost is unknown. */
function describePart(
  line: OrderLine,
  { item, canViewCost, isOrderFinished }: LineContext,
): string | null {
  if (line.is_client_part) {
    return 'запчасть клиента';
  }

  const cost = canViewCost && isPurchasedPart(line) ? getLineCost(line, item) : null;
  const isInStock = !isOrderFinished && line.supply_status === 'in_stock';
  if (isInStock && item?.storage_location && !cost?.is_cost_unknown) {
    return item.storage_location;
  }
  return cost && formatLineCost(cost);
}

/** Formats as `Сергей 60% · Денис 40%` or `2 шт · Б-4`. The line's sheet has its price. */
export function describeLine(line: OrderLine, context: LineContext): string {
  const isService = line.kind === 'service';
  const isSingleService = isService && line.qty === 1 && line.unit === 'piece';

  return joinDetails([
    !isSingleService && formatQuantity(line.qty, line.unit),
    isService
      ? formatMechanicShares(line.mechanic_shares, context.employees)
      : describePart(line, context),
    line.returned_qty > 0 && `возврат ${formatQuantity(line.returned_qty, line.unit)}`,
  ]);
}

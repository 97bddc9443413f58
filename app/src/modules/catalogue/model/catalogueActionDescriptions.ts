import type { Details } from '@domkrat/core/api/envelope';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { formatKopecks } from '../../../common/detailValues';

function describePriceChange({ name, previous_price, price }: Details): string[] {
  return [String(name), `${formatKopecks(previous_price)} → ${formatKopecks(price)}`];
}

export const catalogueActionDescriptions: ActionDescriptions = {
  'service.repriced': ['Изменена цена работы', describePriceChange],
};

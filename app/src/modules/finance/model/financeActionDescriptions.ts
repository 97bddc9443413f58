import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { describeName } from '../../../common/detailValues';

export const financeActionDescriptions: ActionDescriptions = {
  'expense.created': ['Записан расход', describeName],
  'expense.reversed': ['Отменён расход', describeName],
};

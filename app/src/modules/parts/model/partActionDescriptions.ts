import type { ActionDescriptions } from '../../../common/actionDescriptions';

export const partActionDescriptions: ActionDescriptions = {
  'stock.part_kept': ['Запчасть оставлена на складе', ({ name }) => [String(name)]],
};

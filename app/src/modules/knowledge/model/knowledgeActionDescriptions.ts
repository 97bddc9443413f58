import type { ActionDescriptions } from '../../../common/actionDescriptions';

export const knowledgeActionDescriptions: ActionDescriptions = {
  'doc.deleted': ['Удалено из базы знаний', ({ title }) => [String(title)]],
};

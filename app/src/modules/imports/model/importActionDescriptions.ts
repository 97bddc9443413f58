import { formatNumber } from '@domkrat/core/common/numberFormat';
import type { ActionDescriptions } from '../../../common/actionDescriptions';

export const importActionDescriptions: ActionDescriptions = {
  'import.completed': [
    'Загружены данные из файла',
    ({ created_count, updated_count }) => [
      `Добавлено записей: ${formatNumber(Number(created_count))}`,
      `Обновлено: ${formatNumber(Number(updated_count))}`,
    ],
  ],
};

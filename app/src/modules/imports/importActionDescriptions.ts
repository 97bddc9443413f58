import { IMPORT_ENTITY_LABELS } from '@domkrat/core/imports/fields';
import type { ActionDescriptions } from '../audit/actionDescriptions';
import { getLabel } from '../audit/detailValues';

export const importActionDescriptions: ActionDescriptions = {
  'import.completed': [
    'Загружен файл',
    ({ entity_type, created_count, updated_count }) => [
      getLabel(IMPORT_ENTITY_LABELS, entity_type),
      `Новых: ${String(created_count)}, с изменениями: ${String(updated_count)}`,
    ],
  ],
};

import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { ColumnChanges, ColumnFields } from '@domkrat/core/board/schemas';

export function buildCreateColumnRequest(fields: ColumnFields): WriteRequest {
  return { method: 'post', path: '/board-columns', body: fields };
}

export function buildUpdateColumnRequest(id: string, changes: ColumnChanges): WriteRequest {
  return { method: 'patch', path: `/board-columns/${id}`, body: { changed_fields: changes } };
}

export function buildDeleteColumnRequest(id: string, targetColumnId: string): WriteRequest {
  return {
    method: 'delete',
    path: `/board-columns/${id}`,
    body: { target_column_id: targetColumnId },
  };
}

import { buildRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { boardEndpoints } from '@domkrat/core/board/endpoints';
import type { ColumnChanges, ColumnFields } from '@domkrat/core/board/schemas';

export function buildCreateColumnRequest(body: ColumnFields): WriteRequest {
  return buildRequest(boardEndpoints.createColumn, { body });
}

export function buildUpdateColumnRequest(id: string, changes: ColumnChanges): WriteRequest {
  return buildRequest(boardEndpoints.updateColumn, {
    params: { id },
    body: { changed_fields: changes },
  });
}

export function buildDeleteColumnRequest(id: string, targetColumnId: string): WriteRequest {
  return buildRequest(boardEndpoints.deleteColumn, {
    params: { id },
    body: { target_column_id: targetColumnId },
  });
}

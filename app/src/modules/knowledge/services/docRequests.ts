import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { CreateDocInput, UpdateDocInput } from '@domkrat/core/knowledge/schemas';
import type { OperationDefinition } from '../../../sync/operation';

export function buildCreateDocRequest(body: CreateDocInput): WriteRequest {
  return { method: 'post', path: '/docs', body };
}

export function buildUpdateDocRequest(id: string, body: UpdateDocInput): WriteRequest {
  return { method: 'patch', path: `/docs/${id}`, body };
}

export function buildDeleteDocRequest(id: string): WriteRequest {
  return { method: 'delete', path: `/docs/${id}`, body: {} };
}

export const acknowledgeDocOperation: OperationDefinition<{
  id: string;
  doc_id: string;
  version: number;
}> = {
  type: 'doc.acknowledge',
  buildRequest: ({ doc_id, ...body }) => ({
    method: 'post',
    path: `/docs/${doc_id}/acknowledgements`,
    body,
  }),
  describeEdit({ doc_id }, tables) {
    const doc = tables.docs.get(doc_id);
    return { title: 'Ознакомление с регламентом', values: doc ? [doc.title] : [] };
  },
  applyEdit: (draft, payload, { employeeId, editedAt }) =>
    draft.setRow('acknowledgements', {
      ...payload,
      employee_id: employeeId,
      at: editedAt,
      revision: 0,
    }),
};

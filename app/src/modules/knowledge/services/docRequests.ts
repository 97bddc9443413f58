import { buildRequest, type ReadRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { knowledgeEndpoints } from '@domkrat/core/knowledge/endpoints';
import type {
  Acknowledgement,
  CreateDocInput,
  UpdateDocInput,
} from '@domkrat/core/knowledge/schemas';
import type { OperationDefinition } from '../../../sync/operation';

export function buildCreateDocRequest(body: CreateDocInput): WriteRequest {
  return buildRequest(knowledgeEndpoints.createDoc, { body });
}

export function buildUpdateDocRequest(id: string, body: UpdateDocInput): WriteRequest {
  return buildRequest(knowledgeEndpoints.updateDoc, { params: { id }, body });
}

export function buildDeleteDocRequest(id: string): WriteRequest {
  return buildRequest(knowledgeEndpoints.deleteDoc, { params: { id } });
}

export function buildListAcknowledgementsRequest(docId: string): ReadRequest<Acknowledgement[]> {
  return buildRequest(knowledgeEndpoints.listLatestAcknowledgements, { params: { id: docId } });
}

export const acknowledgeDocOperation: OperationDefinition<{
  id: string;
  doc_id: string;
  version: number;
}> = {
  type: 'doc.acknowledge',
  buildRequest: ({ doc_id, ...body }) =>
    buildRequest(knowledgeEndpoints.acknowledgeDoc, { params: { id: doc_id }, body }),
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

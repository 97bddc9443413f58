import { knowledgeEndpoints } from '@domkrat/core/knowledge/endpoints';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { acknowledgeDoc } from './acknowledgeDoc';
import { createDoc } from './createDoc';
import { deleteDoc } from './deleteDoc';
import { getDocRow, listLatestAcknowledgements } from './queries';
import { updateDoc } from './updateDoc';

export const knowledgeRoutes = [
  defineWriteRoute({
    ...knowledgeEndpoints.createDoc,
    summary: 'Publish a procedure or an article',
    permission: 'knowledge.edit',
    write: (context, { body }) => createDoc(context, body),
    read: getDocRow,
  }),

  defineWriteRoute({
    ...knowledgeEndpoints.updateDoc,
    summary: 'Edit a procedure or an article, or require its acknowledgement again',
    permission: 'knowledge.edit',
    write: (context, { params, body }) => updateDoc(context, params.id, body),
    read: getDocRow,
  }),

  defineWriteRoute({
    ...knowledgeEndpoints.deleteDoc,
    summary: 'Delete a procedure or an article',
    permission: 'knowledge.edit',
    write: (context, { params }) => deleteDoc(context, params.id),
    read: () => null,
  }),

  defineWriteRoute({
    ...knowledgeEndpoints.acknowledgeDoc,
    summary: 'Acknowledge a version of a procedure',
    permission: 'authenticated',
    write: (context, { params, body }) => acknowledgeDoc(context, params.id, body),
    read: () => null,
  }),

  defineReadRoute({
    ...knowledgeEndpoints.listLatestAcknowledgements,
    summary: "List each employee's latest acknowledgement of a procedure",
    permission: 'knowledge.edit',
    read: (context, { params }) => listLatestAcknowledgements(context, params.id),
  }),
];

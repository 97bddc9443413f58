import {
  acknowledgeDocSchema,
  acknowledgementSchema,
  createDocSchema,
  docSchema,
  updateDocSchema,
} from '@domkrat/core/knowledge/schemas';
import { z } from 'zod';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { acknowledgeDoc } from './acknowledgeDoc';
import { createDoc } from './createDoc';
import { deleteDoc } from './deleteDoc';
import { getDocRow, listLatestAcknowledgements } from './queries';
import { updateDoc } from './updateDoc';

export const knowledgeRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/docs',
    summary: 'Publish a procedure or an article',
    permission: 'knowledge.edit',
    body: createDocSchema,
    response: docSchema,
    write: (context, { body }) => createDoc(context, body),
    read: getDocRow,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/docs/:id',
    summary: 'Edit a procedure or an article, or require its acknowledgement again',
    permission: 'knowledge.edit',
    body: updateDocSchema,
    response: docSchema,
    write: (context, { params, body }) => updateDoc(context, params.id, body),
    read: getDocRow,
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/docs/:id',
    summary: 'Delete a procedure or an article',
    permission: 'knowledge.edit',
    response: z.null(),
    write: (context, { params }) => deleteDoc(context, params.id),
    read: () => null,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/docs/:id/acknowledgements',
    summary: 'Acknowledge a version of a procedure',
    permission: 'authenticated',
    body: acknowledgeDocSchema,
    response: z.null(),
    write: (context, { params, body }) => acknowledgeDoc(context, params.id, body),
    read: () => null,
  }),

  defineReadRoute({
    path: '/docs/:id/acknowledgements',
    summary: "List each employee's latest acknowledgement of a procedure",
    permission: 'knowledge.edit',
    response: z.array(acknowledgementSchema),
    read: (context, { params }) => listLatestAcknowledgements(context, params.id),
  }),
];

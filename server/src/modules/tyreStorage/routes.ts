import { tyreStorageEndpoints } from '@domkrat/core/tyreStorage/endpoints';
import type { TenantContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { tyreSets, type TyreSetRow } from '../../database/schema/tyreStorage';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { createTyreSet } from './createTyreSet';
import { updateTyreSet } from './updateTyreSet';

function getTyreSet(context: TenantContext, id: string): Promise<TyreSetRow> {
  return getRowById(context, tyreSets, id);
}

export const tyreStorageRoutes = [
  defineWriteRoute({
    ...tyreStorageEndpoints.createTyreSet,
    summary: "Take a tyre set of an order's client into storage",
    permission: 'orders.edit',
    write: (context, { body }) => createTyreSet(context, body),
    read: getTyreSet,
  }),

  defineReadRoute({
    ...tyreStorageEndpoints.getTyreSet,
    summary: 'Get a tyre set',
    permission: 'authenticated',
    read: (context, { params }) => getTyreSet(context, params.id),
  }),

  defineWriteRoute({
    ...tyreStorageEndpoints.updateTyreSet,
    summary: 'Edit, move, extend, release, cancel or restore a tyre set',
    permission: 'orders.edit',
    write: (context, { params, body }) => updateTyreSet(context, params.id, body),
    read: getTyreSet,
  }),
];

import { clientEndpoints } from '@domkrat/core/clients/endpoints';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import type { Route } from '../../http/route';
import { countReferringRows, type MergeReference } from '../../mergeReference';
import { mergeClients, mergeVehicles } from './mergeRecords';
import { getClient, getRemainingVehicle, getVehicle, getVisibleClient } from './queries';

/** `references` are those of all modules. */
export function createMergeRoutes(references: readonly MergeReference[]): Route[] {
  const clientReferences = references.filter(({ entity }) => entity === 'client');
  const vehicleReferences = references.filter(({ entity }) => entity === 'vehicle');

  return [
    defineReadRoute({
      ...clientEndpoints.previewClientMerge,
      summary: 'Count what moves when this client is merged into another',
      permission: 'clients.edit',
      async read(context, { params }) {
        const { id } = await getClient(context, params.id);
        return { row_counts: await countReferringRows(context, clientReferences, id) };
      },
    }),

    defineWriteRoute({
      ...clientEndpoints.mergeClients,
      summary: 'Merge a duplicate into this client',
      permission: 'clients.edit',
      write: (context, { params, body }) =>
        mergeClients(context, clientReferences, {
          sourceId: body.source_client_id,
          targetId: params.id,
        }),
      read: getVisibleClient,
    }),

    defineReadRoute({
      ...clientEndpoints.previewVehicleMerge,
      summary: 'Count what moves when this vehicle is merged into another',
      permission: 'clients.edit',
      async read(context, { params }) {
        const { id } = await getVehicle(context, params.id);
        return { row_counts: await countReferringRows(context, vehicleReferences, id) };
      },
    }),

    defineWriteRoute({
      ...clientEndpoints.mergeVehicles,
      summary: 'Merge a duplicate into this vehicle',
      permission: 'clients.edit',
      write: (context, { params, body }) =>
        mergeVehicles(context, vehicleReferences, {
          sourceId: body.source_vehicle_id,
          targetId: params.id,
        }),
      read: getRemainingVehicle,
    }),
  ];
}

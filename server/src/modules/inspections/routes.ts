import { inspectionEndpoints } from '@domkrat/core/inspections/endpoints';
import { getRowById } from '../../database/rowsById';
import { inspectionTemplates } from '../../database/schema/inspections';
import { workOrders } from '../../database/schema/orders';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { getVehicle } from '../clients/queries';
import { addCheckPhotos, removeCheckPhoto, updateCheck } from './checkWrites';
import { getInspection, listOrderInspections, listVehicleInspections } from './queries';
import { passRemainingChecks, undoRemainingPass } from './remainingChecks';
import { removeInspection } from './removeInspection';
import { startInspection } from './startInspection';
import { createTemplate, updateTemplate } from './templateWrites';

export const inspectionRoutes = [
  defineWriteRoute({
    ...inspectionEndpoints.createTemplate,
    summary: 'Create an inspection template',
    permission: 'settings.manage',
    write: (context, { body }) => createTemplate(context, body),
    read: (context, id) => getRowById(context, inspectionTemplates, id),
  }),

  defineWriteRoute({
    ...inspectionEndpoints.updateTemplate,
    summary: 'Change or archive an inspection template',
    permission: 'settings.manage',
    write: (context, { params, body }) => updateTemplate(context, params.id, body),
    read: (context, id) => getRowById(context, inspectionTemplates, id),
  }),

  defineWriteRoute({
    ...inspectionEndpoints.startInspection,
    summary: "Start, join or restore the order's inspection of a template",
    permission: 'orders.edit',
    write: (context, { body }) => startInspection(context, body),
    read: getInspection,
  }),

  defineReadRoute({
    ...inspectionEndpoints.getInspection,
    summary: 'Get an inspection with its checks',
    permission: 'authenticated',
    read: (context, { params }) => getInspection(context, params.id),
  }),

  defineWriteRoute({
    ...inspectionEndpoints.removeInspection,
    summary: 'Remove an inspection from its order',
    permission: 'orders.edit',
    write: (context, { params }) => removeInspection(context, params.id),
    read: getInspection,
  }),

  defineWriteRoute({
    ...inspectionEndpoints.passRemainingChecks,
    summary: 'Pass those of the listed checks that are still unchecked',
    permission: 'orders.edit',
    write: (context, { params, body }) => passRemainingChecks(context, params.id, body.check_ids),
    read: getInspection,
  }),

  defineWriteRoute({
    ...inspectionEndpoints.undoRemainingPass,
    summary: 'Uncheck those of the listed checks that were passed in bulk',
    permission: 'orders.edit',
    write: (context, { params, body }) => undoRemainingPass(context, params.id, body.check_ids),
    read: getInspection,
  }),

  defineReadRoute({
    ...inspectionEndpoints.listOrderInspections,
    summary: "List an order's inspections, newest first",
    permission: 'authenticated',
    read: async (context, { params }) =>
      listOrderInspections(context, await getRowById(context, workOrders, params.id)),
  }),

  defineReadRoute({
    ...inspectionEndpoints.listVehicleInspections,
    summary: "List a vehicle's inspections, newest first",
    permission: 'authenticated',
    read: async (context, { params }) =>
      listVehicleInspections(context, await getVehicle(context, params.id)),
  }),

  defineWriteRoute({
    ...inspectionEndpoints.updateCheck,
    summary: "Change a check's status, measurement or comment",
    permission: 'orders.edit',
    write: (context, { params, body }) => updateCheck(context, params.id, body),
    read: getInspection,
  }),

  defineWriteRoute({
    ...inspectionEndpoints.addCheckPhotos,
    summary: 'Add photos to a check',
    permission: 'orders.edit',
    write: (context, { params, body }) => addCheckPhotos(context, params.id, body.photo_ids),
    read: getInspection,
  }),

  defineWriteRoute({
    ...inspectionEndpoints.removeCheckPhoto,
    summary: 'Remove a photo from a check',
    permission: 'orders.edit',
    write: (context, { params }) => removeCheckPhoto(context, params.id, params.photo_id),
    read: getInspection,
  }),
];

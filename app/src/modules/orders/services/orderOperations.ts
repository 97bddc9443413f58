import { buildRequest } from '@domkrat/core/api/buildRequest';
import { getOrderStatusForColumn } from '@domkrat/core/board/columnStatus';
import { buildAcceptance } from '@domkrat/core/orders/acceptance';
import {
  applyDiscountChange,
  getDiscountsForClient,
  getNewOrderPricing,
} from '@domkrat/core/orders/discounts';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import {
  LOCKED_ORDER_FIELDS,
  type CreateOrderInput,
  type UpdateOrderInput,
} from '@domkrat/core/orders/inputSchemas';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { omit, union, without } from 'es-toolkit';
import { describeFields } from '../../../sync/describeFields';
import { findRow } from '../../../sync/findRow';
import { definePatchTarget, readPayload, type OperationDefinition } from '../../../sync/operation';
import { listRows } from '../../../sync/tables';
import { describeOrder } from '../model/describeOrder';
import { orderFieldFormats } from '../model/fieldFormats';
import { getOrderFieldsRoute } from '../model/orderFormRoutes';
import { buildPredictedLine, storeOrder, type IdentifiedLine } from '../model/orderPrediction';
import { describeNewLines, lineOperations } from './lineOperations';
import { markingOperations } from './markingOperations';

export interface NewOrder extends CreateOrderInput {
  id: string;
  lines: IdentifiedLine[];
}

export const createOrderOperation: OperationDefinition<NewOrder> = {
  type: 'order.create',
  form: {
    getRoute: ({ id, original_order_id }) =>
      original_order_id
        ? ['NewWarrantyOrder', { orderId: original_order_id, rejectedOrderId: id }]
        : ['NewOrder', { rejectedOrderId: id }],
    readsPayload: true,
    mergeEdit(order, edit) {
      const correction = readPayload(createOrderOperation, edit);
      return correction?.id === order.id ? { ...order, ...correction } : undefined;
    },
  },
  buildRequest: (body) => buildRequest(orderEndpoints.createOrder, { body }),
  listCreatedIds: ({ id, lines }) => [id, ...lines.map((line) => line.id)],
  describeEdit: ({ lines, ...fields }, tables) => ({
    title: 'Новый заказ',
    values: [
      ...describeFields(fields, orderFieldFormats, tables),
      ...describeNewLines(fields.id, lines),
    ],
  }),
  applyEdit(
    draft,
    { status = 'open', lines, photo_ids = [], ...fields },
    { editedAt, employeeId },
  ) {
    // After a lost response, the order can be pulled while its operation is still pending.
    if (draft.tables.work_orders.has(fields.id)) {
      return;
    }

    const intakeColumn = listRows(draft.tables.board_columns).find(
      (column) => column.system_status === 'intake',
    );
    const client = draft.tables.clients.get(fields.client_id);
    const pricing = getNewOrderPricing(client, fields.original_order_id);

    storeOrder(draft, {
      notes: '',
      complaint: '',
      visible_damage: '',
      mileage: null,
      promised_at: null,
      damage_marks: [],
      advisor_id: null,
      accepted_at: null,
      ...fields,
      ...pricing,
      ...(status === 'open' && buildAcceptance(fields, employeeId, editedAt)),
      vehicle_id: fields.vehicle_id ?? null,
      mechanic_id: fields.mechanic_id ?? null,
      original_order_id: fields.original_order_id ?? null,
      is_mechanic_fault: fields.is_mechanic_fault ?? false,
      previous_mileage: null,
      handover_snapshot: null,
      number: null,
      status,
      column_id: status === 'open' && intakeColumn ? intakeColumn.id : null,
      total: 0,
      paid: 0,
      points_spent: 0,
      points_earned: 0,
      returned_amount: 0,
      written_off_amount: 0,
      amount_due: 0,
      photos: photo_ids,
      cancellation_reason: null,
      created_by: employeeId,
      created_at: editedAt,
      closed_at: null,
      revision: 0,
      lines: lines.map((line) =>
        buildPredictedLine(draft.tables, { id: fields.id, ...pricing }, line),
      ),
      payments: [],
      instalment_plan: null,
      receipts: [],
    });
  },
};

export const updateOrderOperation: OperationDefinition<UpdateOrderInput & { id: string }> = {
  type: 'order.update',
  form: { getRoute: getOrderFieldsRoute },
  patchTarget: definePatchTarget('work_orders'),
  buildRequest: ({ id, ...body }) =>
    buildRequest(orderEndpoints.updateOrder, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: describeOrder(id, tables),
    values: describeFields(changed_fields, orderFieldFormats, tables),
  }),
  applyEdit(draft, { id, changed_fields: fields }, { editedAt, employeeId }) {
    const order = draft.tables.work_orders.get(id);
    if (!order || isOrderFinished(order)) {
      draft.updateRow('work_orders', id, omit(fields, LOCKED_ORDER_FIELDS));
      return;
    }

    const column = fields.column_id ? draft.tables.board_columns.get(fields.column_id) : undefined;
    const status = column ? getOrderStatusForColumn(column.system_status) : order.status;
    const nextOrder = { ...order, ...fields, status };
    if (order.status === 'draft' && column) {
      Object.assign(nextOrder, buildAcceptance(nextOrder, employeeId, editedAt));
    }

    const previousClient = findRow(draft.tables.clients, order.client_id);
    const client = findRow(draft.tables.clients, fields.client_id);
    if (previousClient && client) {
      Object.assign(nextOrder, getDiscountsForClient(nextOrder, previousClient, client));
    }

    const lines = order.lines.map((line) => applyDiscountChange(line, order, nextOrder));
    storeOrder(draft, { ...nextOrder, lines });
  },
};

export const addOrderPhotosOperation: OperationDefinition<{ id: string; photo_ids: string[] }> = {
  type: 'order.addPhotos',
  buildRequest: ({ id, ...body }) =>
    buildRequest(orderEndpoints.addOrderPhotos, { params: { id }, body }),
  describeEdit: ({ id, photo_ids }, tables) => ({
    title: describeOrder(id, tables),
    values: [`Добавить фото: ${photo_ids.length}`],
  }),
  applyEdit(draft, { id, photo_ids }) {
    const photos = draft.tables.work_orders.get(id)?.photos ?? [];
    draft.updateRow('work_orders', id, { photos: union(photos, photo_ids) });
  },
};

export const removeOrderPhotoOperation: OperationDefinition<{ id: string; photoId: string }> = {
  type: 'order.removePhoto',
  buildRequest: ({ id, photoId }) =>
    buildRequest(orderEndpoints.removeOrderPhoto, { params: { id, photo_id: photoId }, body: {} }),
  describeEdit: ({ id }, tables) => ({
    title: describeOrder(id, tables),
    values: ['Удалить фото'],
  }),
  applyEdit(draft, { id, photoId }) {
    const photos = draft.tables.work_orders.get(id)?.photos ?? [];
    draft.updateRow('work_orders', id, { photos: without(photos, photoId) });
  },
};

export const orderOperations = [
  createOrderOperation,
  updateOrderOperation,
  addOrderPhotosOperation,
  removeOrderPhotoOperation,
  ...lineOperations,
  ...markingOperations,
];

import { buildRequest } from '@domkrat/core/api/buildRequest';
import { getOrderStatusForColumn } from '@domkrat/core/board/columnStatus';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import type { CreateOrderInput, UpdateOrderInput } from '@domkrat/core/orders/inputSchemas';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { omit, union, without } from 'es-toolkit';
import { describeFields } from '../../../sync/describeFields';
import type { OperationDefinition } from '../../../sync/operation';
import { listRows } from '../../../sync/tables';
import { describeOrder } from '../model/describeOrder';
import { orderFieldFormats } from '../model/fieldFormats';
import { buildPredictedLine, storeOrder, type IdentifiedLine } from '../model/orderPrediction';
import { describeNewLines, lineOperations } from './lineOperations';

interface NewOrder extends CreateOrderInput {
  id: string;
  lines: IdentifiedLine[];
}

export const createOrderOperation: OperationDefinition<NewOrder> = {
  type: 'order.create',
  buildRequest: (body) => buildRequest(orderEndpoints.createOrder, { body }),
  listCreatedIds: ({ id, lines }) => [id, ...lines.map((line) => line.id)],
  describeEdit: ({ lines, ...fields }, tables) => ({
    title: 'Новый заказ',
    values: [
      ...describeFields(fields, orderFieldFormats, tables),
      ...describeNewLines(fields.id, lines, tables),
    ],
  }),
  applyEdit(draft, { status = 'open', lines, ...fields }, { editedAt, employeeId }) {
    // After a lost response, the order can be pulled while its operation is still pending.
    if (draft.tables.work_orders.has(fields.id)) {
      return;
    }

    const intakeColumn = listRows(draft.tables.board_columns).find(
      (column) => column.system_status === 'intake',
    );
    storeOrder(draft, {
      notes: '',
      complaint: '',
      visible_damage: '',
      mileage: null,
      promised_at: null,
      ...fields,
      kind: 'repair',
      vehicle_id: fields.vehicle_id ?? null,
      service_discount_pct: 0,
      goods_discount_pct: 0,
      damage_marks: [],
      previous_mileage: null,
      original_order_id: null,
      is_mechanic_fault: false,
      advisor_id: status === 'open' ? employeeId : null,
      accepted_at: status === 'open' ? editedAt : null,
      handover_snapshot: null,
      number: null,
      status,
      column_id: status === 'open' && intakeColumn ? intakeColumn.id : null,
      total: 0,
      paid: 0,
      points_spent: 0,
      points_earned: 0,
      returned_amount: 0,
      amount_due: 0,
      photos: [],
      cancellation_reason: null,
      created_by: employeeId,
      created_at: editedAt,
      closed_at: null,
      revision: 0,
      lines: lines.map((line) => buildPredictedLine(draft.tables, fields.id, line)),
      payments: [],
      instalment_plan: null,
      receipts: [],
    });

    if (fields.vehicle_id && typeof fields.mileage === 'number') {
      draft.updateRow('vehicles', fields.vehicle_id, { mileage: fields.mileage });
    }
  },
};

export const updateOrderOperation: OperationDefinition<UpdateOrderInput & { id: string }> = {
  type: 'order.update',
  buildRequest: ({ id, ...body }) =>
    buildRequest(orderEndpoints.updateOrder, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: describeOrder(id, tables),
    values: describeFields(changed_fields, orderFieldFormats, tables),
  }),
  applyEdit(draft, { id, changed_fields: fields }) {
    const order = draft.tables.work_orders.get(id);
    if (!order || isOrderFinished(order)) {
      draft.updateRow('work_orders', id, omit(fields, ['column_id', 'client_id', 'vehicle_id']));
      return;
    }

    const column = fields.column_id ? draft.tables.board_columns.get(fields.column_id) : undefined;
    const status = column ? getOrderStatusForColumn(column.system_status) : order.status;
    const nextOrder = { ...order, ...fields, status };
    storeOrder(draft, nextOrder);

    if (nextOrder.vehicle_id && typeof fields.mileage === 'number') {
      draft.updateRow('vehicles', nextOrder.vehicle_id, { mileage: fields.mileage });
    }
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
];

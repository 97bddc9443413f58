import { buildRequest } from '@domkrat/core/api/buildRequest';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { sumQuantities } from '@domkrat/core/common/quantity';
import { markingEndpoints } from '@domkrat/core/marking/endpoints';
import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import { stockEndpoints } from '@domkrat/core/stock/endpoints';
import type {
  AdjustmentInput,
  CreateItemInput,
  UpdateItemInput,
} from '@domkrat/core/stock/schemas';
import { omit, union, without } from 'es-toolkit';
import { describeFields } from '../../../sync/describeFields';
import { definePatchTarget, type OperationDefinition } from '../../../sync/operation';
import type { Tables, TablesDraft } from '../../../sync/tables';
import type { PostedCount } from '../model/draftCounts';
import { stockFieldFormats } from '../model/fieldFormats';

function formatTitle(action: string, itemId: string, tables: Tables): string {
  return `${action} «${tables.items.get(itemId)?.name ?? ''}»`;
}

function addToQuantity(draft: TablesDraft, itemId: string, change: number): void {
  const item = draft.tables.items.get(itemId);
  if (item && change !== 0) {
    draft.updateRow('items', itemId, { qty: sumQuantities([item.qty, change]) });
  }
}

export const createItemOperation: OperationDefinition<CreateItemInput & { id: string }> = {
  type: 'item.create',
  form: { getRoute: ({ id }) => ['ItemForm', { itemId: id }] },
  buildRequest: (body) => buildRequest(stockEndpoints.createItem, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields, tables) => ({
    title: 'Новый товар',
    values: describeFields(fields, stockFieldFormats, tables),
  }),
  applyEdit: (draft, { opening_qty = 0, ...fields }) =>
    draft.setRow('items', {
      category_id: null,
      sku: '',
      alternative_skus: [],
      barcode: '',
      manufacturer: '',
      storage_location: '',
      unit: 'piece',
      min_qty: 0,
      promo_pct: null,
      is_made_to_order: false,
      supplier_id: null,
      is_marked: false,
      is_excisable: false,
      country_code: '',
      customs_declaration: '',
      open_container_code: null,
      photos: [],
      ...fields,
      qty: opening_qty,
      archived: false,
      revision: 0,
    }),
};

export const updateItemOperation: OperationDefinition<UpdateItemInput & { id: string }> = {
  type: 'item.update',
  form: { getRoute: ({ id }) => ['ItemForm', { itemId: id }] },
  patchTarget: definePatchTarget('items'),
  buildRequest: ({ id, ...body }) =>
    buildRequest(stockEndpoints.updateItem, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: formatTitle('Товар', id, tables),
    values: describeFields(changed_fields, stockFieldFormats, tables),
  }),
  applyEdit: (draft, { id, changed_fields }) =>
    draft.updateRow('items', id, {
      ...changed_fields,
      ...(changed_fields.cost !== undefined && { is_cost_unknown: false }),
    }),
};

export const addItemPhotosOperation: OperationDefinition<{ id: string; photo_ids: string[] }> = {
  type: 'item.add_photos',
  buildRequest: ({ id, ...body }) =>
    buildRequest(stockEndpoints.addItemPhotos, { params: { id }, body }),
  describeEdit: ({ id }, tables) => ({ title: formatTitle('Фото товара', id, tables), values: [] }),
  applyEdit(draft, { id, photo_ids }) {
    const photos = draft.tables.items.get(id)?.photos ?? [];
    draft.updateRow('items', id, { photos: union(photos, photo_ids) });
  },
};

export const removeItemPhotoOperation: OperationDefinition<{ id: string; photo_id: string }> = {
  type: 'item.remove_photo',
  buildRequest: ({ id, photo_id }) =>
    buildRequest(stockEndpoints.removeItemPhoto, { params: { id, photo_id } }),
  describeEdit: ({ id }, tables) => ({
    title: formatTitle('Удаление фото товара', id, tables),
    values: [],
  }),
  applyEdit(draft, { id, photo_id }) {
    const photos = draft.tables.items.get(id)?.photos ?? [];
    draft.updateRow('items', id, { photos: without(photos, photo_id) });
  },
};

export const writeOffOperation: OperationDefinition<AdjustmentInput & { id: string }> = {
  type: 'item.write_off',
  form: { getRoute: ({ id }) => ['ItemCard', { itemId: id }], readsPayload: true },
  buildRequest: ({ id, ...body }) =>
    buildRequest(stockEndpoints.writeOffStock, { params: { id }, body }),
  describeEdit: (fields, tables) => ({
    title: formatTitle('Списание', fields.id, tables),
    values: describeFields(fields, stockFieldFormats, tables),
  }),
  applyEdit: (draft, { id, qty }) => addToQuantity(draft, id, -qty),
};

export const adjustmentOperation: OperationDefinition<AdjustmentInput & { id: string }> = {
  type: 'item.adjust',
  form: { getRoute: ({ id }) => ['ItemCard', { itemId: id }], readsPayload: true },
  buildRequest: ({ id, ...body }) =>
    buildRequest(stockEndpoints.adjustStock, { params: { id }, body }),
  describeEdit: (fields, tables) => ({
    title: formatTitle('Корректировка', fields.id, tables),
    values: describeFields(fields, stockFieldFormats, tables),
  }),
  applyEdit: (draft, { id, qty }) => addToQuantity(draft, id, qty),
};

export const postStocktakeOperation: OperationDefinition<{ id: string; lines: PostedCount[] }> = {
  type: 'stocktake.post',
  form: { getRoute: () => ['StocktakeDraft', undefined], readsPayload: true },
  buildRequest: ({ id, lines }) =>
    buildRequest(stockEndpoints.postStocktake, {
      body: { id, lines: lines.map((line) => omit(line, ['difference_qty'])) },
    }),
  describeEdit: ({ lines }, tables) => ({
    title: 'Инвентаризация',
    values: lines.flatMap(({ item_id, counted_qty }) => {
      const item = tables.items.get(item_id);
      return item ? `${item.name}: ${formatQuantity(counted_qty, item.unit)}` : [];
    }),
  }),
  applyEdit: (draft, { lines }) =>
    lines.forEach((line) => addToQuantity(draft, line.item_id, line.difference_qty)),
};

export const openContainerOperation: OperationDefinition<{
  id: string;
  marking_code: string | null;
}> = {
  type: 'item.set_open_container',
  buildRequest: ({ id, ...body }) =>
    buildRequest(markingEndpoints.setOpenContainer, { params: { id }, body }),
  describeEdit: ({ id, marking_code }, tables) => ({
    title: formatTitle('Открытая тара', id, tables),
    values: [marking_code ? `Код ${getMarkingSerial(marking_code)}` : 'Закончилась'],
  }),
  applyEdit: (draft, { id, marking_code }) =>
    draft.updateRow('items', id, {
      open_container_code: marking_code,
      ...(marking_code !== null && { is_marked: true }),
    }),
};

export const stockOperations = [
  createItemOperation,
  updateItemOperation,
  addItemPhotosOperation,
  removeItemPhotoOperation,
  openContainerOperation,
  writeOffOperation,
  adjustmentOperation,
  postStocktakeOperation,
];

import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema } from '../api/envelope';
import { stockLotSchema } from './lots/schemas';
import {
  addItemPhotosSchema,
  adjustmentSchema,
  categorySchema,
  createCategorySchema,
  createItemSchema,
  itemSchema,
  priceChangeSchema,
  stockMovementSchema,
  updateCategorySchema,
  updateItemSchema,
  writeOffSchema,
} from './schemas';
import { postStocktakeSchema, stocktakeSchema, stocktakeSummarySchema } from './stocktakeSchemas';

export const stockEndpoints = {
  createItem: {
    method: 'post',
    path: '/items',
    envelope: 'write',
    body: createItemSchema,
    response: itemSchema,
  },
  getItem: {
    method: 'get',
    path: '/items/:id',
    envelope: 'data',
    response: itemSchema,
  },
  updateItem: {
    method: 'patch',
    path: '/items/:id',
    envelope: 'write',
    body: updateItemSchema,
    response: itemSchema,
  },
  addItemPhotos: {
    method: 'post',
    path: '/items/:id/photos',
    envelope: 'write',
    body: addItemPhotosSchema,
    response: itemSchema,
  },
  removeItemPhoto: {
    method: 'delete',
    path: '/items/:id/photos/:photo_id',
    envelope: 'write',
    response: itemSchema,
  },
  writeOffStock: {
    method: 'post',
    path: '/items/:id/write-offs',
    envelope: 'write',
    body: writeOffSchema,
    response: itemSchema,
  },
  adjustStock: {
    method: 'post',
    path: '/items/:id/adjustments',
    envelope: 'write',
    body: adjustmentSchema,
    response: itemSchema,
  },
  listMovements: {
    method: 'get',
    path: '/items/:id/movements',
    envelope: 'list',
    query: pageQuerySchema,
    response: stockMovementSchema,
  },
  listLots: {
    method: 'get',
    path: '/items/:id/lots',
    envelope: 'data',
    response: stockLotSchema.array(),
  },
  listPriceChanges: {
    method: 'get',
    path: '/items/:id/price-changes',
    envelope: 'list',
    query: pageQuerySchema,
    response: priceChangeSchema,
  },
  createCategory: {
    method: 'post',
    path: '/categories',
    envelope: 'write',
    body: createCategorySchema,
    response: categorySchema,
  },
  renameCategory: {
    method: 'patch',
    path: '/categories/:id',
    envelope: 'write',
    body: updateCategorySchema,
    response: categorySchema,
  },
  deleteCategory: {
    method: 'delete',
    path: '/categories/:id',
    envelope: 'write',
    response: categorySchema,
  },
  postStocktake: {
    method: 'post',
    path: '/stocktakes',
    envelope: 'write',
    body: postStocktakeSchema,
    response: stocktakeSchema,
  },
  listStocktakes: {
    method: 'get',
    path: '/stocktakes',
    envelope: 'list',
    query: pageQuerySchema,
    response: stocktakeSummarySchema,
  },
  getStocktake: {
    method: 'get',
    path: '/stocktakes/:id',
    envelope: 'data',
    response: stocktakeSchema,
  },
} as const satisfies Endpoints;

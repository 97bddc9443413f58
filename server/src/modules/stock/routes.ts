import { pageQuerySchema } from '@domkrat/core/api/envelope';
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
} from '@domkrat/core/stock/schemas';
import {
  postStocktakeSchema,
  stocktakeSchema,
  stocktakeSummarySchema,
} from '@domkrat/core/stock/stocktakeSchemas';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { adjustStock } from './adjustStock';
import { createCategory, deleteCategory, renameCategory } from './categoryWrites';
import { createItem } from './createItem';
import { addItemPhotos, removeItemPhoto } from './itemPhotos';
import { listMovements } from './listMovements';
import { postStocktake } from './postStocktake';
import { listPriceChanges } from './priceHistory';
import { getCategory, getItem } from './queries';
import { getStocktake, listStocktakes } from './stocktakeQueries';
import { updateItem } from './updateItem';

export const stockRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/items',
    summary: 'Create an item with its opening stock',
    permission: 'stock.edit',
    body: createItemSchema,
    response: itemSchema,
    write: (context, { body }) => createItem(context, body),
    read: getItem,
  }),

  defineReadRoute({
    path: '/items/:id',
    summary: 'Get an item',
    permission: 'authenticated',
    response: itemSchema,
    read: (context, { params }) => getItem(context, params.id),
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/items/:id',
    summary: 'Change or archive an item',
    permission: 'stock.edit',
    body: updateItemSchema,
    response: itemSchema,
    write: (context, { params, body }) => updateItem(context, params.id, body),
    read: getItem,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/items/:id/photos',
    summary: 'Add photos to an item',
    permission: 'stock.edit',
    body: addItemPhotosSchema,
    response: itemSchema,
    write: (context, { params, body }) => addItemPhotos(context, params.id, body.photo_ids),
    read: getItem,
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/items/:id/photos/:photo_id',
    summary: 'Remove a photo from an item',
    permission: 'stock.edit',
    response: itemSchema,
    write: (context, { params }) => removeItemPhoto(context, params.id, params.photo_id),
    read: getItem,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/items/:id/write-offs',
    summary: 'Write off a quantity of an item',
    permission: 'stock.edit',
    body: writeOffSchema,
    response: itemSchema,
    write: (context, { params, body }) =>
      adjustStock(context, params.id, 'write_off', { ...body, qty: -body.qty }),
    read: getItem,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/items/:id/adjustments',
    summary: 'Change the quantity of an item by a signed difference',
    permission: 'stock.edit',
    body: adjustmentSchema,
    response: itemSchema,
    write: (context, { params, body }) => adjustStock(context, params.id, 'adjustment', body),
    read: getItem,
  }),

  defineListRoute({
    path: '/items/:id/movements',
    summary: 'List the movements of an item, newest first',
    permission: 'authenticated',
    query: pageQuerySchema,
    response: stockMovementSchema,
    list: (context, { params, query }) => listMovements(context, params.id, query),
  }),

  defineListRoute({
    path: '/items/:id/price-changes',
    summary: 'List the prices of an item, newest first',
    permission: 'authenticated',
    query: pageQuerySchema,
    response: priceChangeSchema,
    list: (context, { params, query }) => listPriceChanges(context, params.id, query),
  }),

  defineWriteRoute({
    method: 'post',
    path: '/categories',
    summary: 'Create a category of items',
    permission: 'stock.edit',
    body: createCategorySchema,
    response: categorySchema,
    write: (context, { body }) => createCategory(context, body),
    read: getCategory,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/categories/:id',
    summary: 'Rename a category',
    permission: 'stock.edit',
    body: updateCategorySchema,
    response: categorySchema,
    write: (context, { params, body }) =>
      renameCategory(context, params.id, body.changed_fields.name),
    read: getCategory,
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/categories/:id',
    summary: 'Delete a category and keep its items',
    permission: 'stock.edit',
    response: categorySchema,
    write: (context, { params }) => deleteCategory(context, params.id),
    read: getCategory,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/stocktakes',
    summary: 'Post counted quantities',
    permission: 'stock.edit',
    body: postStocktakeSchema,
    response: stocktakeSchema,
    write: (context, { body }) => postStocktake(context, body),
    read: getStocktake,
  }),

  defineListRoute({
    path: '/stocktakes',
    summary: 'List stocktakes, newest first',
    permission: 'stock.edit',
    query: pageQuerySchema,
    response: stocktakeSummarySchema,
    list: (context, { query }) => listStocktakes(context, query),
  }),

  defineReadRoute({
    path: '/stocktakes/:id',
    summary: 'Get a stocktake with its lines',
    permission: 'stock.edit',
    response: stocktakeSchema,
    read: (context, { params }) => getStocktake(context, params.id),
  }),
];

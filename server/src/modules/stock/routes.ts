import { stockEndpoints } from '@domkrat/core/stock/endpoints';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { adjustStock } from './adjustStock';
import { createCategory, deleteCategory, renameCategory } from './categoryWrites';
import { createItem } from './createItem';
import { addItemPhotos, removeItemPhoto } from './itemPhotos';
import { listMovements } from './listMovements';
import { listLots } from './lots/listLots';
import { postStocktake } from './postStocktake';
import { listPriceChanges } from './priceHistory';
import { getCategory, getItem } from './queries';
import { getStocktake, listStocktakes } from './stocktakeQueries';
import { updateItem } from './updateItem';

export const stockRoutes = [
  defineWriteRoute({
    ...stockEndpoints.createItem,
    summary: 'Create an item with its opening stock',
    permission: 'stock.edit',
    write: (context, { body }) => createItem(context, body),
    read: getItem,
  }),

  defineReadRoute({
    ...stockEndpoints.getItem,
    summary: 'Get an item',
    permission: 'authenticated',
    read: (context, { params }) => getItem(context, params.id),
  }),

  defineWriteRoute({
    ...stockEndpoints.updateItem,
    summary: 'Change or archive an item',
    permission: 'stock.edit',
    write: (context, { params, body }) => updateItem(context, params.id, body),
    read: getItem,
  }),

  defineWriteRoute({
    ...stockEndpoints.addItemPhotos,
    summary: 'Add photos to an item',
    permission: 'stock.edit',
    write: (context, { params, body }) => addItemPhotos(context, params.id, body.photo_ids),
    read: getItem,
  }),

  defineWriteRoute({
    ...stockEndpoints.removeItemPhoto,
    summary: 'Remove a photo from an item',
    permission: 'stock.edit',
    write: (context, { params }) => removeItemPhoto(context, params.id, params.photo_id),
    read: getItem,
  }),

  defineWriteRoute({
    ...stockEndpoints.writeOffStock,
    summary: 'Write off a quantity of an item',
    permission: 'stock.edit',
    write: (context, { params, body }) =>
      adjustStock(context, params.id, 'write_off', { ...body, qty: -body.qty }),
    read: getItem,
  }),

  defineWriteRoute({
    ...stockEndpoints.adjustStock,
    summary: 'Change the quantity of an item by a signed difference',
    permission: 'stock.edit',
    write: (context, { params, body }) => adjustStock(context, params.id, 'adjustment', body),
    read: getItem,
  }),

  defineListRoute({
    ...stockEndpoints.listMovements,
    summary: 'List the movements of an item, newest first',
    permission: 'authenticated',
    list: (context, { params, query }) => listMovements(context, params.id, query),
  }),

  defineReadRoute({
    ...stockEndpoints.listLots,
    summary: 'List the lots of an item that are on hand, oldest first',
    permission: 'cost.view',
    read: (context, { params }) => listLots(context, params.id),
  }),

  defineListRoute({
    ...stockEndpoints.listPriceChanges,
    summary: 'List the prices of an item, newest first',
    permission: 'authenticated',
    list: (context, { params, query }) => listPriceChanges(context, params.id, query),
  }),

  defineWriteRoute({
    ...stockEndpoints.createCategory,
    summary: 'Create a category of items',
    permission: 'stock.edit',
    write: (context, { body }) => createCategory(context, body),
    read: getCategory,
  }),

  defineWriteRoute({
    ...stockEndpoints.renameCategory,
    summary: 'Rename a category',
    permission: 'stock.edit',
    write: (context, { params, body }) =>
      renameCategory(context, params.id, body.changed_fields.name),
    read: getCategory,
  }),

  defineWriteRoute({
    ...stockEndpoints.deleteCategory,
    summary: 'Delete a category and keep its items',
    permission: 'stock.edit',
    write: (context, { params }) => deleteCategory(context, params.id),
    read: getCategory,
  }),

  defineWriteRoute({
    ...stockEndpoints.postStocktake,
    summary: 'Post counted quantities',
    permission: 'stock.edit',
    write: (context, { body }) => postStocktake(context, body),
    read: getStocktake,
  }),

  defineListRoute({
    ...stockEndpoints.listStocktakes,
    summary: 'List stocktakes, newest first',
    permission: 'stock.edit',
    list: (context, { query }) => listStocktakes(context, query),
  }),

  defineReadRoute({
    ...stockEndpoints.getStocktake,
    summary: 'Get a stocktake with its lines',
    permission: 'stock.edit',
    read: (context, { params }) => getStocktake(context, params.id),
  }),
];

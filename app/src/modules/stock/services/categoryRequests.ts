import { buildRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { stockEndpoints } from '@domkrat/core/stock/endpoints';
import type { Category, CategoryFields } from '@domkrat/core/stock/schemas';

export function buildCreateCategoryRequest(fields: CategoryFields): WriteRequest<Category> {
  return buildRequest(stockEndpoints.createCategory, { body: fields });
}

export function buildUpdateCategoryRequest(
  id: string,
  fields: CategoryFields,
): WriteRequest<Category> {
  return buildRequest(stockEndpoints.renameCategory, {
    params: { id },
    body: { changed_fields: fields },
  });
}

export function buildDeleteCategoryRequest(id: string): WriteRequest {
  return buildRequest(stockEndpoints.deleteCategory, { params: { id } });
}

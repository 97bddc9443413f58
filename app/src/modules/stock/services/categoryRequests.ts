import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { CategoryFields } from '@domkrat/core/stock/schemas';

export function buildCreateCategoryRequest(fields: CategoryFields): WriteRequest {
  return { method: 'post', path: '/categories', body: fields };
}

export function buildUpdateCategoryRequest(id: string, fields: CategoryFields): WriteRequest {
  return { method: 'patch', path: `/categories/${id}`, body: { changed_fields: fields } };
}

export function buildDeleteCategoryRequest(id: string): WriteRequest {
  return { method: 'delete', path: `/categories/${id}` };
}

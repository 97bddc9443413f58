import { describe, expect, it } from 'vitest';
import { importEndpoints } from '../imports/endpoints';
import { orderEndpoints } from '../orders/endpoints';
import { buildRequest } from './buildRequest';

describe('buildRequest', () => {
  it('substitutes each path parameter', () => {
    const request = buildRequest(orderEndpoints.deleteLine, {
      params: { id: 'order-1', line_id: 'line-2' },
      body: {},
    });

    expect(request).toEqual({ method: 'delete', path: '/orders/order-1/lines/line-2', body: {} });
  });

  it('encodes a path parameter that contains a slash', () => {
    const request = buildRequest(importEndpoints.getImportProgress, { params: { key: '../a' } });

    expect(request.path).toBe('/imports/..%2Fa/progress');
  });
});

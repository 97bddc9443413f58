import type { Endpoints } from '../api/endpoint';
import { parsedNoteFileSchema } from './schemas';

export const deliveryNoteEndpoints = {
  parseNoteFile: {
    method: 'post',
    path: '/goods-receipts/parse',
    envelope: 'data',
    response: parsedNoteFileSchema,
  },
} as const satisfies Endpoints;

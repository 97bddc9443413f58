import type { Endpoint } from '@domkrat/core/api/endpoint';
import type { PermissionRequirement } from '@domkrat/core/employees/permissions';
import type { Request, Response } from 'express';
import type { Services } from '../services';

export interface HttpExchange {
  request: Request;
  response: Response;
}

/** An entry of the route table, which drives Express, `openapi.json` and the guard tests. */
export interface Route extends Endpoint {
  summary: string;
  permission: PermissionRequirement | 'public';
  /** The formats that are parsed into `request.body`. The default is JSON. */
  bodyFormats?: ('json' | 'form' | 'raw')[];
  /** When it is not JSON. A multipart body counts as an upload, and the handler reads it. */
  bodyContentType?: 'multipart/form-data' | 'application/x-www-form-urlencoded';
  handle(services: Services, request: Request, response: Response): Promise<void>;
}

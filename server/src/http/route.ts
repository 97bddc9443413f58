import type { Endpoint } from '@domkrat/core/api/endpoint';
import type { PermissionRequirement } from '@domkrat/core/employees/permissions';
import type { Request, RequestHandler, Response } from 'express';
import type { Services } from '../services';

/** An entry of the route table, which drives Express, `openapi.json` and the guard tests. */
export interface Route extends Endpoint {
  summary: string;
  permission: PermissionRequirement | 'public';
  /** Replaces the JSON body parser. */
  bodyParsers?: RequestHandler[];
  /** What `bodyParsers` or the handler reads, when it is not JSON. */
  bodyContentType?: 'multipart/form-data' | 'application/x-www-form-urlencoded';
  handle(services: Services, request: Request, response: Response): Promise<void>;
}

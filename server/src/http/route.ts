import type { PermissionRequirement } from '@domkrat/core/employees/permissions';
import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Services } from '../services';

/** An entry of the route table, which drives Express, `openapi.json` and the guard tests. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  permission: PermissionRequirement | 'public';
  query?: z.ZodType;
  body?: z.ZodType;
  /** The schema of `data`; in a list, of one element. */
  response?: z.ZodType;
  /** `none` marks a response in a format of its own: a file, a page or a webhook reply. */
  envelope: 'data' | 'list' | 'write' | 'none';
  /** Replaces the JSON body parser. */
  bodyParsers?: RequestHandler[];
  /** What `bodyParsers` or the handler reads, when it is not JSON. */
  bodyContentType?: 'multipart/form-data' | 'application/x-www-form-urlencoded';
  handle(services: Services, request: Request, response: Response): Promise<void>;
}

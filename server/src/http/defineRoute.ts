// Responses are parsed with their schema, which removes every column that it does not declare.
import type { ListResponse } from '@domkrat/core/api/envelope';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import type { PermissionRequirement } from '@domkrat/core/employees/permissions';
import { z } from 'zod';
import { assertPermission, type EmployeeContext, type WriteContext } from '../context';
import { hashText } from '../encryption';
import type { Services } from '../services';
import { runIdempotentWrite } from '../writes/runEmployeeWrite';
import { authenticateRequest, enforceSessionRate } from './authenticateRequest';
import { readRequestBody } from './readRequestBody';
import { redactTypedPhones } from './redactTypedPhones';
import {
  parseRequestInput,
  readIdempotentRequest,
  type InputDeclaration,
  type RequestInput,
} from './requestInput';
import { resolveMergedIds } from './resolveMergedIds';
import type { HttpExchange, Route } from './route';

interface ProtectedDeclaration<Path extends string, Query, Body> extends InputDeclaration<
  Path,
  Query,
  Body
> {
  summary: string;
  permission: PermissionRequirement;
}

type CustomDeclaration = Pick<
  Route,
  'method' | 'summary' | 'response' | 'envelope' | 'bodyFormats' | 'bodyContentType'
>;

// Compiling every response schema at the start would take a fifth of it, and many routes share one.
const compileSchema = memoizeByReference(<Data>(schema: z.ZodType<Data>): z.ZodType<Data> =>
  z.compile(schema),
);

function runUpload(context: EmployeeContext, upload: () => Promise<void>): Promise<void> {
  const { requestLimiter } = context.services;
  const sessionUpload = { limit: 'session_uploads', key: context.sessionId } as const;
  const organisationUpload = {
    limit: 'organisation_uploads',
    key: context.organisation.id,
  } as const;

  return requestLimiter.runWithReservation(sessionUpload, () =>
    requestLimiter.runWithReservation(organisationUpload, upload),
  );
}

/**
 * A route without authentication that writes its own response. The path parameter `token` of a link
 * has the request rate of an access token.
 */
export function definePublicRoute<Path extends string, Query = undefined, Body = undefined>(
  declaration: CustomDeclaration &
    InputDeclaration<Path, Query, Body> & {
      respond(
        services: Services,
        input: RequestInput<Path, Query, Body> & HttpExchange,
      ): Promise<void>;
    },
): Route {
  return {
    ...declaration,
    permission: 'public',
    async handle(services, request, response) {
      const { token } = request.params;
      if (typeof token === 'string') {
        await services.requestLimiter.countRequest('session_requests_per_second', hashText(token));
      }

      const exchange = { request, response };
      const address = request.ip ?? '';
      await readRequestBody(services, { ...declaration, permission: 'public' }, exchange, address);

      const input = parseRequestInput(declaration, request);
      await declaration.respond(services, { ...input, ...exchange });
    },
  };
}

/** An authenticated route that writes its own response, such as an upload or a download. */
export function defineProtectedRoute<Path extends string, Query = undefined, Body = undefined>(
  declaration: CustomDeclaration &
    ProtectedDeclaration<Path, Query, Body> & {
      respond(
        context: EmployeeContext,
        input: RequestInput<Path, Query, Body> & HttpExchange,
      ): Promise<void>;
    },
): Route {
  function sendResponse(context: EmployeeContext, exchange: HttpExchange): Promise<void> {
    const input = parseRequestInput(declaration, exchange.request);
    return declaration.respond(context, { ...input, ...exchange });
  }

  return {
    ...declaration,
    async handle(services, request, response) {
      await enforceSessionRate(services, request);
      const context = await authenticateRequest(services, request);
      assertPermission(context, declaration.permission);

      const exchange = { request, response };
      if (declaration.bodyContentType === 'multipart/form-data') {
        await runUpload(context, () => sendResponse(context, exchange));
      } else {
        await readRequestBody(services, declaration, exchange, context.organisation.id);
        await sendResponse(context, exchange);
      }
    },
  };
}

export function defineReadRoute<Path extends string, Data, Query = undefined>(
  declaration: ProtectedDeclaration<Path, Query, undefined> & {
    method: 'get';
    envelope: 'data';
    response: z.ZodType<Data>;
    read(
      context: EmployeeContext,
      input: RequestInput<Path, Query, undefined>,
    ): Promise<NoInfer<Data>>;
  },
): Route {
  return defineProtectedRoute({
    ...declaration,
    async respond(context, input) {
      const resolvedInput = await resolveMergedIds(context, declaration.path, input);
      const dataSchema = compileSchema(declaration.response);
      const data = await declaration.read(context, resolvedInput);
      input.response.json(redactTypedPhones(context, { data: dataSchema.parse(data) }));
    },
  });
}

export function defineListRoute<Path extends string, Row, Query = undefined>(
  declaration: ProtectedDeclaration<Path, Query, undefined> & {
    method: 'get';
    envelope: 'list';
    response: z.ZodType<Row>;
    list(
      context: EmployeeContext,
      input: RequestInput<Path, Query, undefined>,
    ): Promise<ListResponse<NoInfer<Row>>>;
  },
): Route {
  return defineProtectedRoute({
    ...declaration,
    async respond(context, input) {
      const resolvedInput = await resolveMergedIds(context, declaration.path, input);
      const rowSchema = compileSchema(declaration.response);
      const { data, next_cursor } = await declaration.list(context, resolvedInput);
      const rows = data.map((row) => rowSchema.parse(row));
      input.response.json(redactTypedPhones(context, { data: rows, next_cursor }));
    },
  });
}

/**
 * `write` runs under the organisation's lock, once per idempotency key, and returns a resource id.
 * `read` runs after the commit, for the first response and for every replay.
 */
export function defineWriteRoute<Path extends string, Data, Body = undefined>(
  declaration: ProtectedDeclaration<Path, undefined, Body> & {
    method: Exclude<Route['method'], 'get'>;
    envelope: 'write';
    response: z.ZodType<Data>;
    write(context: WriteContext, input: RequestInput<Path, undefined, Body>): Promise<string>;
    read(context: EmployeeContext, resourceId: string): Promise<NoInfer<Data>> | NoInfer<Data>;
  },
): Route {
  return defineProtectedRoute({
    ...declaration,
    body: declaration.body && z.compile(declaration.body),
    async respond(context, input) {
      const { resourceId, ...outcome } = await runIdempotentWrite(
        context,
        readIdempotentRequest(input.request),
        async (writeContext) => {
          const resolvedInput = await resolveMergedIds(writeContext, declaration.path, input);
          return declaration.write(writeContext, resolvedInput);
        },
      );

      const dataSchema = compileSchema(declaration.response);
      const data = await declaration.read(context, resourceId);
      input.response.json(redactTypedPhones(context, { data: dataSchema.parse(data), ...outcome }));
    },
  });
}

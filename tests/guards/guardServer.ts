import { randomUUID } from 'node:crypto';
import type { Route } from '@domkrat/server/http/route';
import { escapeIdentifier, escapeLiteral } from 'pg';
import { readSheetRows } from '../support/financeFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { getMoscowInstant } from '../support/scheduleFixtures';
import { sendHttpRequest, type HttpResponse } from '../support/sendHttpRequest';
import type { TestEmployee } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import type { RouteRequest } from './requestSchema';

const DRY_RUN_KEY = 'dry_run';

// A write stores its idempotency record after its use case has succeeded, so failing that insert
// rolls a successful write back and identifies it in the response.
const DRY_RUN_TRIGGER = `
  create function abort_dry_run() returns trigger language plpgsql as $$ begin
    raise unique_violation using constraint = '${DRY_RUN_KEY}';
  end $$;
  create trigger abort_dry_run after insert on idempotency_records
    for each row when (new.key = '${DRY_RUN_KEY}') execute function abort_dry_run()`;

function buildUrl(route: Route, { params, query }: RouteRequest) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(params[name] ?? randomUUID()).toWellFormed()),
  );
  return `${path}?${new URLSearchParams(query)}`;
}

function readResponse({ status, headers, content }: HttpResponse) {
  const contentType = headers['content-type'] ?? '';
  const text = contentType.includes('spreadsheet')
    ? JSON.stringify(readSheetRows(content))
    : content.toString();
  const error = contentType.includes('json') ? JSON.parse(text).error : undefined;
  const isDryRunSuccess = error?.message.endsWith(`exists: ${DRY_RUN_KEY}`);

  return isDryRunSuccess ? { status: 200, text: '' } : { status, code: error?.code, text };
}

/** A test server that sends requests by route and inspects all tables of an organisation. */
export async function startGuardServer() {
  const server = await startTestServer();
  const { pool } = server.services;
  parseFilesInProcess(server);
  server.clock.setTime(getMoscowInstant('12:00'));
  await pool.query(DRY_RUN_TRIGGER);

  const { rows: tenantTables } = await pool.query(
    `select table_name, column_name from information_schema.columns where table_schema = 'public' and column_name = 'org_id'`,
  );

  /** Selects `table_name` and `expression` for each `record` of the organisation `$1`. */
  function buildTenantQuery(expression: string) {
    return [...tenantTables, { table_name: 'organisations', column_name: 'id' }]
      .map(
        ({ table_name, column_name }) =>
          `select ${escapeLiteral(table_name)} as table_name, ${expression}
           from ${escapeIdentifier(table_name)} as record where ${column_name} = $1`,
      )
      .join(' union all ');
  }

  async function sendRequest(
    employee: TestEmployee | null,
    route: Route,
    request: RouteRequest = { params: {} },
    idempotencyKey: string = randomUUID(),
  ) {
    const url = server.apiUrl + buildUrl(route, request);
    const response = await sendHttpRequest(route.method.toUpperCase(), url, request.body, {
      'Idempotency-Key': idempotencyKey,
      ...(employee && { Authorization: `Bearer ${employee.tokens.access_token}` }),
    });
    return readResponse(response);
  }

  /** A write that succeeds is rolled back and reported as 200. A failing one runs as usual. */
  function sendDryRun(employee: TestEmployee, route: Route, request: RouteRequest) {
    return sendRequest(employee, route, request, DRY_RUN_KEY);
  }

  return {
    ...server,
    sendRequest,
    sendDryRun,

    /** Returns the first request that succeeds, or else all that only a business rule rejects. */
    async findValidRequests(employee: TestEmployee, route: Route, requests: RouteRequest[]) {
      const fallbackRequests: RouteRequest[] = [];

      for (const request of requests) {
        const { status, code } = await sendDryRun(employee, route, request);
        if (status === 200) return [request];
        if ([409, 422].includes(status) && code !== 'invalid_value') fallbackRequests.push(request);
      }
      return fallbackRequests;
    },

    async listTenantRows(orgId: string) {
      return (await pool.query(buildTenantQuery('to_json(record) as record'), [orgId])).rows;
    },

    async hashTenantRows(orgId: string) {
      const { rows } = await pool.query({
        name: 'hash_tenant_rows',
        text: `select sum(hash) as hash from (${buildTenantQuery('hashtextextended(record::text, 0) as hash')}) as hashes`,
        values: [orgId],
      });
      return rows[0].hash;
    },
  };
}

export type GuardServer = Awaited<ReturnType<typeof startGuardServer>>;

import { AsyncLocalStorage } from 'node:async_hooks';
import { QUERY_DEPENDENCIES } from '@domkrat/app/api/queryDependencies';
import type { Route } from '@domkrat/server/http/route';
import { routes } from '@domkrat/server/moduleRegistry';
import { difference, uniq } from 'es-toolkit';
import { Client, Pool } from 'pg';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startGuardServer } from './guardServer';
import { createPopulatedOrganisation } from './populatedOrganisation';
import { requireSampleRequests } from './sampleRequests';

const TABLE_REFERENCE_PATTERN = /\b(?:from|join)\s+"?(\w+)/gi;

const server = await startGuardServer();
afterAll(() => server.stop());

const organisation = await createPopulatedOrganisation(server);

async function listNames(query: string): Promise<string[]> {
  return (await server.services.pool.query(query)).rows.map((row) => row.name);
}

const tenantTables = await listNames(
  `select table_name as name from information_schema.columns where column_name = 'org_id'`,
);

const requestScope = new AsyncLocalStorage<string[]>();
// An enabled instance slows down every promise of the worker, in later test files too.
afterAll(() => requestScope.disable());

/** Runs the sample requests of `route`, and returns their statements without those of jobs. */
async function listStatements(route: Route) {
  const statements: string[] = [];

  const { handle } = route;
  vi.spyOn(route, 'handle').mockImplementation((...parameters) =>
    requestScope.run(statements, handle, ...parameters),
  );
  for (const { prototype } of [Pool, Client]) {
    const { query } = prototype;
    vi.spyOn(prototype, 'query').mockImplementation(function (config, values, callback) {
      // The pool passes a statement on with a callback, possibly in the scope of another caller.
      if (!callback) requestScope.getStore()?.push(config.text ?? config);
      return query.call(this, config, values, callback);
    });
  }

  for (const request of requireSampleRequests(organisation, route)) {
    await server.sendRequest(organisation.director, route, request);
  }
  vi.restoreAllMocks();
  return statements;
}

async function listReadTables(path: string) {
  const statements = await listStatements(
    routes.find((route) => route.method === 'get' && route.path.replace(/:\w+/g, ':id') === path),
  );

  const names = statements
    .filter((text) => !text.includes('session_tokens'))
    .flatMap((text) => [...text.matchAll(TABLE_REFERENCE_PATTERN)].map((match) => match[1]));
  return uniq(names).filter((name) => tenantTables.includes(name));
}

it('finds the tables that a route reads', async () => {
  expect(await listReadTables('/map-links')).toEqual(['map_links']);
});

describe('QUERY_DEPENDENCIES', () => {
  it('lists every table that a listed query reads', async () => {
    const missingEntries = [];

    for (const [path, tableNames] of Object.entries(QUERY_DEPENDENCIES)) {
      const missingNames = difference(await listReadTables(path), tableNames);
      if (missingNames.length > 0) missingEntries.push(`${path}: ${missingNames.sort().join(' ')}`);
    }

    expect(missingEntries).toEqual([]);
  });

  // A migration attaches the trigger with `CALL attach_stamp_triggers()`.
  it('lists only tables whose changes a trigger records', async () => {
    const stampedTables = await listNames(
      `select tgrelid::regclass::text as name from pg_trigger where tgname in ('stamp_row', 'stamp_table')`,
    );

    expect(difference(Object.values(QUERY_DEPENDENCIES).flat(), stampedTables)).toEqual([]);
  });
});

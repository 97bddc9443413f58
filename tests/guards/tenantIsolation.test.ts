import type { Route } from '@domkrat/server/http/route';
import { routes } from '@domkrat/server/moduleRegistry';
import { findKey } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import { afterAll, describe, expect, it } from 'vitest';
import { startGuardServer } from './guardServer';
import { createPopulatedOrganisation, type PopulatedOrganisation } from './populatedOrganisation';
import { formatRoute, listRequestFields, type RouteRequest } from './requestSchema';
import { requireSampleRequests } from './sampleRequests';

/** Fields that accept an unknown id by design, and so also an id of another organisation. */
const UNCHECKED_FIELD_PATTERNS = [
  // The caller generates the id of the record that it creates.
  /^PUT \/(absences|media\/\w+)\/:id params\.id$/,
  // A list filter that matches nothing gives an empty list.
  / query\./,
  // A file has its own upload queue and can arrive after the record that refers to it.
  /\.(media|photos|photo_ids)\.0$/,
  // A precondition is only compared with the caller's own record.
  /\.expected_slots\./,
  // These succeed for a record that is already deleted.
  /^DELETE \S+ params\.photo_id$/,
  /^DELETE \/(absences|working-hours)\//,
  /^POST \/(notifications|inbound-messages)\/mark-read /,
];

const server = await startGuardServer();
afterAll(() => server.stop());

const owner = await createPopulatedOrganisation(server);
const dryRunCaller = await createPopulatedOrganisation(server);
const committingCaller = await createPopulatedOrganisation(server);

/** The `id` in a body names the record to create and is not a reference. */
function listReferencePaths(route: Route) {
  return listRequestFields(route)
    .filter(({ path, schema }) => schema.format === 'uuid' && !/^body.*\.id$/.test(path))
    .map(({ path }) => path);
}

/** Replaces the caller's id at `fieldPath` with the owner's id of the corresponding record. */
function insertOwnerId(caller: PopulatedOrganisation, request: RouteRequest, fieldPath: string) {
  const callerId = get(request, fieldPath);
  const tableName = findKey(caller.idsByTable, (ids) => ids.includes(callerId));
  const ownerId = owner.idsByTable[tableName][caller.idsByTable[tableName].indexOf(callerId)];

  return set(structuredClone(request), fieldPath, ownerId);
}

/**
 * Resends each sample that is valid with the caller's own ids with the owner's id, until one gets
 * a 404. A business rule can reject a sample before the route looks the id up.
 */
async function listStatusesWithOwnerId(route: Route, fieldPath: string) {
  const { director } = dryRunCaller;
  const statuses: number[] = [];

  for (const sample of requireSampleRequests(dryRunCaller, route, fieldPath)) {
    const [ownRequest] = await server.findValidRequests(director, route, [sample]);
    if (!ownRequest) continue;

    const request = insertOwnerId(dryRunCaller, ownRequest, fieldPath);
    statuses.push((await server.sendDryRun(director, route, request)).status);
    if (statuses.includes(404)) break;
  }
  return statuses;
}

function listDisclosedIds(request: RouteRequest, responseText: string) {
  return Object.values(owner.idsByTable)
    .flat()
    .filter((id) => id && responseText.includes(id) && !JSON.stringify(request).includes(id));
}

for (const route of routes.filter(({ permission }) => permission !== 'public')) {
  for (const fieldPath of listReferencePaths(route)) {
    const title = `${formatRoute(route)} ${fieldPath}`;

    describe(title, () => {
      if (UNCHECKED_FIELD_PATTERNS.some((pattern) => pattern.test(title))) {
        it('neither changes nor discloses the record of another organisation', async () => {
          const requests = requireSampleRequests(committingCaller, route, fieldPath);
          const [ownRequest = requests[0]] = await server.findValidRequests(
            committingCaller.director,
            route,
            requests,
          );
          const request = insertOwnerId(committingCaller, ownRequest, fieldPath);
          const initialHash = await server.hashTenantRows(owner.orgId);

          const { text } = await server.sendRequest(committingCaller.director, route, request);

          expect(await server.hashTenantRows(owner.orgId)).toBe(initialHash);
          expect(listDisclosedIds(request, text)).toEqual([]);
        });
      } else {
        it('answers 404 for an id of another organisation', async () => {
          const statuses = await listStatusesWithOwnerId(route, fieldPath);

          expect(statuses).toContain(404);
          expect(statuses).not.toContain(200);
        });
      }
    });
  }
}

describe('a GET request with own ids', () => {
  for (const route of routes.filter(({ method }) => method === 'get')) {
    it(`returns no record of another organisation from ${route.path}`, async () => {
      const [request] = requireSampleRequests(dryRunCaller, route);

      const { status, text } = await server.sendRequest(dryRunCaller.director, route, request);

      expect(status).toBeLessThan(500);
      expect(listDisclosedIds(request, text)).toEqual([]);
    });
  }
});

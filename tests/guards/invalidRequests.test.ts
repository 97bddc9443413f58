import { encodeCursor } from '@domkrat/server/database/pagination';
import type { Route } from '@domkrat/server/http/route';
import { routes } from '@domkrat/server/moduleRegistry';
import { attempt, partition, toMerged } from 'es-toolkit';
import { has, set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { startGuardServer } from './guardServer';
import { createPopulatedOrganisation } from './populatedOrganisation';
import {
  formatRoute,
  getRequestSchema,
  listRequestFields,
  type RequestField,
  type RouteRequest,
} from './requestSchema';
import { generateSampleRequests, requireSampleRequests, SEED } from './sampleRequests';

const WRONG_TYPES = [null, true, 7, 'text', [], [null], {}];
const EXTREME_NUMBERS = [0, -1, 0.5, 1e-7, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];
const EXTREME_STRINGS = ['', 'a\0b', '\uD800', `%_\\'"{}`, 'a'.repeat(6000)];
const UNKNOWN_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';
const FORMATTED_STRINGS = [
  '0000-01-01',
  '1970-01-01',
  '2027-02-30',
  '2199-12-31',
  '1970-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59Z',
  encodeCursor(['text', 1e308]),
  UNKNOWN_ID,
];

const server = await startGuardServer();
afterAll(() => server.stop());

const organisation = await createPopulatedOrganisation(server);
const { orgId, director } = organisation;

/** In a name or a comment, a date or an id is the same case as any other text. */
function listReplacementValues({ schema }: RequestField, isFreeText: boolean) {
  const boundaries = [
    schema.minimum,
    schema.maximum,
    schema.maxLength && 'я'.repeat(schema.maxLength),
  ];

  return [
    ...WRONG_TYPES,
    ...EXTREME_NUMBERS,
    ...EXTREME_STRINGS,
    ...(isFreeText ? [] : FORMATTED_STRINGS),
    ...boundaries.filter(Boolean),
  ];
}

/** False also when the schema throws, since the server then answers 500. */
function isRejectedBySchema(route: Route, request: RouteRequest) {
  const [, result] = attempt(() => getRequestSchema(route).safeParse(request));
  return result?.success === false;
}

/** Adds an optional field, with the siblings that it requires, to `validRequest`. */
function includeField(route: Route, validRequest: RouteRequest, fieldPath: string) {
  if (has(validRequest, fieldPath)) return validRequest;

  const [requestWithField = validRequest] = generateSampleRequests(organisation, route, fieldPath);
  const mergedRequest = toMerged(requestWithField, validRequest);
  return isRejectedBySchema(route, mergedRequest) ? requestWithField : mergedRequest;
}

/**
 * Replaces one field of `validRequest`. It returns every variant that passes the schema and reaches
 * the use case, and a seeded choice of the others, which all take the same path through the server.
 */
function generateFieldVariants(
  route: Route,
  validRequest: RouteRequest,
  field: RequestField,
  seed: number,
) {
  const baseRequest = includeField(route, validRequest, field.path);
  const buildVariant = (value: unknown) => set(structuredClone(baseRequest), field.path, value);
  const isFreeText =
    field.path.startsWith('body.') && !isRejectedBySchema(route, buildVariant('text'));

  const variants = listReplacementValues(field, isFreeText).map(buildVariant);
  const [rejectedVariants, passingVariants] = partition(variants, (variant) =>
    isRejectedBySchema(route, variant),
  );

  const choiceLength = Math.min(1, rejectedVariants.length);
  const choice = fc.subarray(rejectedVariants, {
    minLength: choiceLength,
    maxLength: choiceLength,
  });

  return [...passingVariants, ...fc.sample(choice, { seed, numRuns: 1, unbiased: true }).flat()];
}

describe('requests with wrong types, extreme values and unknown ids', () => {
  for (const route of routes.filter((candidate) => listRequestFields(candidate).length > 0)) {
    it(`get no 5xx from ${formatRoute(route)}, and the rejected ones store nothing`, async () => {
      const samples = requireSampleRequests(organisation, route);
      const [validRequest = samples[0]] = await server.findValidRequests(director, route, samples);
      const requests = listRequestFields(route).flatMap((field, index) =>
        generateFieldVariants(route, validRequest, field, SEED + index),
      );
      const initialHash = await server.hashTenantRows(orgId);

      const failedRequests = [];
      for (const request of requests) {
        const { status } = await server.sendDryRun(director, route, request);
        if (status >= 500) failedRequests.push(JSON.stringify(request).slice(0, 400));
      }

      expect(failedRequests).toEqual([]);
      expect(await server.hashTenantRows(orgId)).toBe(initialHash);
    });
  }
});

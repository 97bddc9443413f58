import type { Route } from '@domkrat/server/http/route';
import { mapValues, sortBy, uniq } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import fc from 'fast-check';
import type { PopulatedOrganisation } from './populatedOrganisation';
import {
  formatRoute,
  getRequestJsonSchema,
  getRequestSchema,
  type JsonSchema,
  type RouteRequest,
} from './requestSchema';
import { listSampleValues } from './sampleValues';

export const SEED = Number(process.env.SEED ?? 9);

const GENERATED_REQUEST_COUNT = 150;
const MAX_SAMPLE_COUNT = 25;

/**
 * Generates requests that satisfy the route's schema and refer to records of `organisation`,
 * shortest first. Each has a value at `fieldPath`, even if that field is optional.
 */
export function generateSampleRequests(
  organisation: PopulatedOrganisation,
  route: Route,
  fieldPath = 'params',
): RouteRequest[] {
  function buildArbitrary(schema: JsonSchema, keys: string[]): fc.Arbitrary<unknown> {
    const alternatives = schema.anyOf ?? schema.oneOf;
    if (alternatives) {
      return fc.oneof(...alternatives.map((alternative) => buildArbitrary(alternative, keys)));
    }

    if (schema.type === 'array') {
      const length = schema.minItems || 1;
      return buildArbitrary(schema.items, [...keys, '0']).map((element) =>
        Array(length).fill(element),
      );
    }

    if (schema.type === 'object') {
      return fc.record(
        mapValues(schema.properties ?? {}, (property, key) => {
          const arbitrary = buildArbitrary(property, [...keys, key]);
          const isRequired =
            schema.required?.includes(key) ||
            `${fieldPath}.`.startsWith([...keys, key, ''].join('.'));

          return isRequired
            ? arbitrary
            : fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, arbitrary);
        }),
      );
    }

    return fc.constantFrom(...listSampleValues(organisation, route, keys, schema));
  }

  const arbitrary = buildArbitrary(getRequestJsonSchema(route), []).map((request) =>
    JSON.stringify(request),
  );
  const requestTexts = fc.sample(arbitrary, {
    seed: SEED,
    numRuns: GENERATED_REQUEST_COUNT,
    unbiased: true,
  });
  const requests = sortBy(uniq(requestTexts), [(text) => text.length])
    .map((text) => JSON.parse(text))
    .filter((request) => (get(request, fieldPath) ?? null) !== null)
    .filter((request) => getRequestSchema(route).safeParse(request).success);

  return requests.slice(0, MAX_SAMPLE_COUNT);
}

export function requireSampleRequests(
  organisation: PopulatedOrganisation,
  route: Route,
  fieldPath?: string,
) {
  const requests = generateSampleRequests(organisation, route, fieldPath);
  if (requests.length === 0) {
    throw new Error(
      `No sample satisfies the schema of ${formatRoute(route)}: extend VALUES_BY_FIELD_NAME`,
    );
  }
  return requests;
}

import { difference } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getApiContract } from './apiContract';
import { listReleaseFixtures, REMOVED_RESPONSE_FIELDS } from './releaseFixtures';

const currentContract = getApiContract();

/** A field of an object that the release did not have may be required: no old caller sends it. */
function hasReleasedParent(fieldPath: string, releasedFields: string[]) {
  const parentKeys = fieldPath.split('.').slice(0, -1);
  const parentPrefix = `${parentKeys.join('.')}.`;

  return parentKeys.length === 1 || releasedFields.some((path) => path.startsWith(parentPrefix));
}

describe.each(listReleaseFixtures())('the API of release $version', ({ apiContract }) => {
  /** Returns `METHOD /path field` for each field that `selectFields` picks. */
  function compareRoutes(selectFields: (released, current) => string[]) {
    return Object.keys(apiContract)
      .filter((route) => route in currentContract)
      .flatMap((route) =>
        selectFields(apiContract[route], currentContract[route]).map((path) => `${route} ${path}`),
      );
  }

  it('keeps every route', () => {
    expect(difference(Object.keys(apiContract), Object.keys(currentContract))).toEqual([]);
  });

  it.each(['requestFields', 'responseFields'])('keeps all %s', (listName) => {
    const removedFields = compareRoutes((released, current) =>
      difference(released[listName], current[listName]).filter(
        (path) => !REMOVED_RESPONSE_FIELDS.includes(path.split('.').at(-1)),
      ),
    );

    expect(removedFields).toEqual([]);
  });

  it('gains no required request field', () => {
    const newRequiredFields = compareRoutes((released, current) =>
      difference(current.requiredFields, released.requiredFields).filter((path) =>
        hasReleasedParent(path, released.requestFields),
      ),
    );

    expect(newRequiredFields).toEqual([]);
  });
});

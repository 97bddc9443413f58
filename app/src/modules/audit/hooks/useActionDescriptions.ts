import { useMemo } from 'react';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { useManifests } from '../../../manifest/ManifestsContext';

/** Returns the audit descriptions of all modules. */
export function useActionDescriptions(): ActionDescriptions {
  const manifests = useManifests();

  return useMemo(
    () =>
      Object.fromEntries(
        manifests.flatMap(({ actionDescriptions = {} }) => Object.entries(actionDescriptions)),
      ),
    [manifests],
  );
}

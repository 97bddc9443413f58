import { readPayload, type OperationDefinition } from './operation';
import { useSyncState } from './useCache';

/** Returns the payload of the operation under repair, so that a sheet can open with its values. */
export function useRepairedPayload<Payload>(
  definition: OperationDefinition<Payload>,
): Payload | undefined {
  return useSyncState(({ repairedOperation }) => readPayload(definition, repairedOperation));
}

import { clientOperations } from '../modules/clients/services/clientOperations';
import type { OperationDefinition } from './operation';

export const operationDefinitions: OperationDefinition<unknown>[] = [...clientOperations];

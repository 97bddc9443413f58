import type { Doc } from '@domkrat/core/knowledge/schemas';
import { ValidationError } from '../../errors';

export function assertAckAllowed({ kind, requires_ack }: Pick<Doc, 'kind' | 'requires_ack'>): void {
  if (requires_ack && kind !== 'procedure') {
    throw new ValidationError('invalid_value', `requires_ack must be false for kind ${kind}`);
  }
}

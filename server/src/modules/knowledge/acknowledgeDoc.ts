import type { AcknowledgeDocInput } from '@domkrat/core/knowledge/schemas';
import type { WriteContext } from '../../context';
import { acknowledgements } from '../../database/schema/knowledge';
import { ValidationError } from '../../errors';
import { resolveEditTime } from '../../writes/mergePatch';
import { getDocRow } from './queries';

/** Records the version that was read, even if it is outdated. A repetition keeps the first time. */
export async function acknowledgeDoc(
  context: WriteContext,
  docId: string,
  { id, version, edited_at }: AcknowledgeDocInput,
): Promise<string> {
  const doc = await getDocRow(context, docId);
  if (version > doc.version) {
    throw new ValidationError(
      'invalid_value',
      `version ${version} exceeds version ${doc.version} of doc ${docId}`,
    );
  }

  await context.database
    .insert(acknowledgements)
    .values({
      id,
      org_id: context.organisation.id,
      doc_id: docId,
      employee_id: context.employee.id,
      version,
      at: resolveEditTime(context, edited_at),
    })
    .onConflictDoNothing();
  return docId;
}

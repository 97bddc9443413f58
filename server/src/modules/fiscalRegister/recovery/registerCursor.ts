import { and, eq } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { registerCursors } from '../../../database/schema/fiscal';

/** Returns undefined for a fiscal storage that the worker has not read before. */
export async function findCursor(
  context: TenantContext,
  fnNumber: string,
): Promise<number | undefined> {
  const [cursor] = await context.database
    .select()
    .from(registerCursors)
    .where(and(matchTenant(context, registerCursors), eq(registerCursors.fn_number, fnNumber)));
  return cursor?.last_document_number;
}

export async function saveCursor(
  context: TenantWriteContext,
  fn_number: string,
  last_document_number: number,
): Promise<void> {
  const values = { fn_number, last_document_number };

  await context.database
    .insert(registerCursors)
    .values({ ...values, org_id: context.organisation.id })
    .onConflictDoUpdate({ target: registerCursors.org_id, set: values });
}

/** Moves the cursor over a document of ours, unless unread documents precede it. */
export async function advanceCursor(
  context: TenantWriteContext,
  documentNumber: number,
): Promise<void> {
  await context.database
    .update(registerCursors)
    .set({ last_document_number: documentNumber })
    .where(
      and(
        matchTenant(context, registerCursors),
        eq(registerCursors.last_document_number, documentNumber - 1),
      ),
    );
}

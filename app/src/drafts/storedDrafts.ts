import { z } from 'zod';

export const DRAFTS_KEY = 'form-drafts';
/** Where release 1.0.0 stored the drafts of the knowledge base. */
const DOC_DRAFTS_KEY = 'doc-drafts';

const storedDraftSchema = z.object({
  /** Also the id of the record that the form creates. */
  id: z.string(),
  employeeId: z.string(),
  formName: z.string(),
  /** The edited row as the form opened it. `values` then holds only the changed fields. */
  record: z.object({ id: z.string(), revision: z.number().optional() }).optional(),
  values: z.record(z.string(), z.unknown()),
  savedAt: z.string().optional(),
});
export type StoredDraft = z.output<typeof storedDraftSchema>;

const draftsSchema = z.object({
  state: z.object({ drafts: z.array(storedDraftSchema.nullable().catch(null)) }),
});

const docDraftSchema = z.object({
  docId: z.string(),
  baseRevision: z.number().optional(),
  values: storedDraftSchema.shape.values,
});
const docDraftsSchema = z.object({
  state: z.object({ drafts: z.record(z.string(), docDraftSchema) }),
});

function parseDocDrafts(text: string): StoredDraft[] {
  const { drafts } = docDraftsSchema.parse(JSON.parse(text)).state;

  return Object.entries(drafts).map(([key, { docId, baseRevision, values }]) => {
    const [employeeId = '', kindOrDocId] = key.split(':');
    return kindOrDocId === docId
      ? {
          id: key,
          employeeId,
          formName: 'doc',
          record: { id: docId, revision: baseRevision },
          values,
        }
      : { id: docId, employeeId, formName: `doc:${kindOrDocId}`, values };
  });
}

export async function readStoredDrafts(storage: {
  getItem: (key: string) => Promise<string | null>;
}): Promise<StoredDraft[]> {
  const text = await storage.getItem(DRAFTS_KEY);
  if (text) {
    return draftsSchema.parse(JSON.parse(text)).state.drafts.filter((draft) => draft !== null);
  }

  const docDraftsText = await storage.getItem(DOC_DRAFTS_KEY);
  return docDraftsText ? parseDocDrafts(docDraftsText) : [];
}

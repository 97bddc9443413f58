import type { EmployeeContext } from '../../context';
import { getFiscalDocument, type FiscalDocumentDetail } from './queries';

/** Hides the phone or the email to which the receipt was sent. */
export function redactReceiptContact(
  context: EmployeeContext,
  document: FiscalDocumentDetail,
): FiscalDocumentDetail {
  return document.content && !context.permissions.has('clients.view_contacts')
    ? { ...document, content: { ...document.content, contact: null } }
    : document;
}

export async function getVisibleDocument(
  context: EmployeeContext,
  id: string,
): Promise<FiscalDocumentDetail> {
  return redactReceiptContact(context, await getFiscalDocument(context, id));
}

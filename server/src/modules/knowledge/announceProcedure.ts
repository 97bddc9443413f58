import type { Doc } from '@domkrat/core/knowledge/schemas';
import type { WriteContext } from '../../context';
import { listEmployeeIdsWithPermission, notifyEmployees } from '../notifications/notifyEmployees';
import { acknowledgeDoc } from './acknowledgeDoc';

/** Notifies the team. The author counts as having acknowledged their own text. */
export async function announceProcedure(
  context: WriteContext,
  doc: Pick<Doc, 'id' | 'title' | 'version' | 'requires_ack'>,
): Promise<void> {
  if (doc.requires_ack) {
    await acknowledgeDoc(context, doc.id, { version: doc.version });
  }

  await notifyEmployees(context, await listEmployeeIdsWithPermission(context, 'authenticated'), {
    kind: 'procedure_published',
    title: doc.version === 1 ? 'Новый регламент' : 'Регламент обновлён',
    body: doc.title,
    screen_path: `doc/${doc.id}`,
  });
}

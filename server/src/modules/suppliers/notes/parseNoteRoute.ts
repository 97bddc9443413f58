import { deliveryNoteEndpoints } from '@domkrat/core/deliveryNotes/endpoints';
import { noteOptionsSchema, parsedNoteFileSchema } from '@domkrat/core/deliveryNotes/schemas';
import { defineProtectedRoute } from '../../../http/defineRoute';
import { receiveDocument } from '../../../http/receiveDocument';
import { parseValue } from '../../../http/requestInput';
import { readNoteFile } from '../../deliveryNotes/readNoteFile';
import { getSupplier } from '../queries';
import { matchNotes } from './matchNotes';

export const parseNoteRoute = defineProtectedRoute({
  ...deliveryNoteEndpoints.parseNoteFile,
  summary:
    'Read and match the delivery notes of the multipart fields file, supplier_id, column_mapping, sheet_name and decimal_separator, without writing',
  permission: 'suppliers.manage',
  bodyContentType: 'multipart/form-data',
  async respond(context, { request, response }) {
    const bytes = await receiveDocument({ request, response });
    const options = parseValue(noteOptionsSchema, request.body, 'body');
    const defaultSupplier = options.supplier_id
      ? await getSupplier(context, options.supplier_id)
      : undefined;

    const { notes, layout } = await readNoteFile(context, bytes, options);
    const documents = await matchNotes(context, notes, defaultSupplier);
    response.json({ data: parsedNoteFileSchema.parse({ documents, layout }) });
  },
});

import { importEndpoints } from '@domkrat/core/imports/endpoints';
import {
  ANY_IMPORT_PERMISSION,
  IMPORT_PERMISSIONS,
  type ImportEntityType,
} from '@domkrat/core/imports/fields';
import { importResultSchema } from '@domkrat/core/imports/schemas';
import { assertPermission, type EmployeeContext } from '../../context';
import { getOrganisation } from '../../database/organisationQueries';
import { defineProtectedRoute, defineReadRoute } from '../../http/defineRoute';
import { readIdempotentRequest } from '../../http/requestInput';
import { sendWorkbook } from '../../spreadsheets/writeWorkbook';
import { buildExportSheet } from './buildExportSheet';
import { getImportRun, importUpload } from './importRuns';
import { receiveUpload } from './receiveUpload';

function assertImportPermitted(context: EmployeeContext, entityType: ImportEntityType): void {
  IMPORT_PERMISSIONS[entityType].forEach((permission) => assertPermission(context, permission));
}

export const importRoutes = [
  defineProtectedRoute({
    ...importEndpoints.importFile,
    summary:
      'Import a spreadsheet sent as the multipart fields file, entity_type, column_mapping, group_overrides, dry_run, is_removal, sheet_name and decimal_separator',
    permission: ANY_IMPORT_PERMISSION,
    bodyContentType: 'multipart/form-data',
    async respond(context, { request, response }) {
      const upload = await receiveUpload(request, response);
      assertImportPermitted(context, upload.options.entity_type);
      if (upload.options.is_removal) assertPermission(context, 'balances.adjust');

      const result = await importUpload(context, upload, readIdempotentRequest(request)?.key);
      const { current_revision } = await getOrganisation(context.database, context.organisation.id);
      response.json({
        data: importResultSchema.parse(result),
        revision: current_revision,
        warnings: [],
        conflicts: [],
      });
    },
  }),
  defineReadRoute({
    ...importEndpoints.getImportProgress,
    summary: 'Get the progress of the import that was sent with this Idempotency-Key',
    permission: ANY_IMPORT_PERMISSION,
    read: (context, { params }) => getImportRun(context, params.key),
  }),
  defineProtectedRoute({
    ...importEndpoints.exportRecords,
    summary: 'Download the records of entity_type as XLSX',
    permission: ANY_IMPORT_PERMISSION,
    async respond(context, { query: { entity_type }, response }) {
      assertImportPermitted(context, entity_type);

      await sendWorkbook(context, response, `${entity_type}.xlsx`, async () => [
        await buildExportSheet(context, {
          entityType: entity_type,
          permissions: context.permissions,
        }),
      ]);
    },
  }),
];

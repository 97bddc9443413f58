import { readFile } from 'node:fs/promises';
import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { PERMISSIONS } from '@domkrat/core/employees/permissions';
import { importOptionsSchema } from '@domkrat/core/imports/schemas';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import { loadTenantContext } from '../../database/organisationQueries';
import { importFile } from './importFile';

const { shape } = importOptionsSchema;

export const importCliCommand = defineCliCommand({
  name: 'import',
  description: 'Import records from an XLSX, XLS or CSV file',
  flags: {
    '--org-id <id>': 'id of the organisation',
    '--entity-type <type>': 'items, services, clients, suppliers or orders',
    '--file <path>': 'path of the file',
    '--dry-run': 'print the result without writing',
    '--column-mapping <json>': 'column title or zero-based index by field, such as {"name":0}',
    '--group-overrides <json>': 'role of a group by row number, such as {"7":{"role":"record"}}',
    '--sheet-name <name>': 'sheet to read (default: the one with the most recognised columns)',
    '--decimal-separator <character>': 'comma or point, for numbers such as 1,500',
  },
  optionsSchema: z.object({
    orgId: idSchema,
    entityType: shape.entity_type,
    file: z.string(),
    dryRun: z.boolean().default(false),
    columnMapping: shape.column_mapping,
    groupOverrides: shape.group_overrides,
    sheetName: shape.sheet_name,
    decimalSeparator: shape.decimal_separator,
  }),
  async run(services, flags) {
    return importFile(await loadTenantContext(services, flags.orgId), {
      bytes: await readFile(flags.file),
      options: {
        entity_type: flags.entityType,
        dry_run: flags.dryRun,
        column_mapping: flags.columnMapping,
        group_overrides: flags.groupOverrides,
        sheet_name: flags.sheetName,
        decimal_separator: flags.decimalSeparator,
      },
      permissions: new Set(PERMISSIONS),
      onProgress: ({ written_count, total_count }) =>
        console.error(`Written ${written_count} of ${total_count} rows`),
    });
  },
});

import { readFile } from 'node:fs/promises';
import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { importOptionsSchema } from '@domkrat/core/imports/schemas';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import { loadTenantContext } from '../../database/organisationQueries';
import { importFile } from './importFile';

const { shape } = importOptionsSchema;

export const importCliCommand = defineCliCommand({
  name: 'import',
  description: 'Import items, services or clients from an XLSX, XLS or CSV file',
  flags: {
    '--org-id <id>': 'id of the organisation',
    '--entity-type <type>': 'items, services or clients',
    '--file <path>': 'path of the file',
    '--dry-run': 'print the result without writing',
    '--column-mapping <json>': 'column title or zero-based index by field, such as {"name":0}',
    '--sheet-name <name>': 'sheet to read (default: the one with the most recognised columns)',
    '--decimal-separator <character>': 'comma or point, for numbers such as 1,500',
  },
  optionsSchema: z.object({
    orgId: idSchema,
    entityType: shape.entity_type,
    file: z.string(),
    dryRun: z.boolean().default(false),
    columnMapping: shape.column_mapping,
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
        sheet_name: flags.sheetName,
        decimal_separator: flags.decimalSeparator,
      },
      canViewCost: true,
      onProgress: ({ written_count, total_count }) =>
        console.error(`Written ${written_count} of ${total_count} rows`),
    });
  },
});

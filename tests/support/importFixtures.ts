import { read, utils, write, type BookType } from '@e965/xlsx';
import { readEnvelope } from './readEnvelope';
import { listSyncedRows, type TestEmployee } from './testClient';

/** `sheets` holds the rows of each sheet by its name. A cell can be a SheetJS cell object. */
export function buildWorkbook(sheets: Record<string, unknown[][]>, bookType: BookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows, { dense: true }), name);
  }
  return write(workbook, { type: 'buffer', bookType, bookSST: true, compression: true });
}

export function readFirstSheet(bytes: Uint8Array) {
  const workbook = read(bytes);
  return workbook.Sheets[workbook.SheetNames[0]];
}

export function createImportClient({ apiUrl }: { apiUrl: string }, employee: TestEmployee) {
  const authorization = { Authorization: `Bearer ${employee.tokens.access_token}` };

  function requestExport(entityType: string) {
    return fetch(`${apiUrl}/exports?entity_type=${entityType}`, { headers: authorization });
  }

  return {
    requestExport,

    async exportFile(entityType: string) {
      return Buffer.from(await (await requestExport(entityType)).arrayBuffer());
    },

    /** Resolves to the JSON envelope together with the HTTP `status`. */
    async importFile(entityType: string, content: string | Uint8Array, fields = {}, headers = {}) {
      const body = new FormData();
      body.append('file', new Blob([content]), 'upload');
      for (const [name, value] of Object.entries({ entity_type: entityType, ...fields })) {
        body.append(name, typeof value === 'string' ? value : JSON.stringify(value));
      }

      const response = await fetch(`${apiUrl}/imports`, {
        method: 'POST',
        headers: { ...authorization, ...headers },
        body,
      });
      return readEnvelope(response);
    },
  };
}

/** Returns the synced rows of a table, ordered by name or plate. */
export async function listRowsByName(employee: TestEmployee, tableName: string) {
  const rows = await listSyncedRows(employee, tableName);
  return rows.sort((a, b) => (a.name ?? a.plate).localeCompare(b.name ?? b.plate, 'ru'));
}

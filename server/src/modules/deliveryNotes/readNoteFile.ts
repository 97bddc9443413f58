import type { NoteOptions, PrintedNote } from '@domkrat/core/deliveryNotes/schemas';
import type { FileLayout } from '@domkrat/core/imports/schemas';
import { fileTypeFromBuffer } from 'file-type';
import { getToday, type TenantContext } from '../../context';
import { ValidationError } from '../../errors';
import { readSpreadsheet, type SpreadsheetSheet } from '../../spreadsheets/readSpreadsheet';
import { createUnsupportedError, MAX_SHEET_ROW_COUNT } from './noteErrors';
import { readSheetNotes } from './sheets/readSheetNotes';
import { readElectronicNote } from './xml/readElectronicNote';

// Reading past the last allowed row tells a sheet that is too long from one with trailing empty rows.
const READ_ROW_LIMIT = MAX_SHEET_ROW_COUNT + 200;
const MARKUP_SAMPLE_BYTE_COUNT = 2000;
const ARCHIVE_EXTENSIONS = ['zip', 'rar', '7z', 'gz'];
const EMPTY_LAYOUT: FileLayout = {
  sheet_name: '',
  sheet_names: [],
  columns: [],
  column_mapping: {},
  unresolved_fields: [],
};

/** False for an HTML table and an XML spreadsheet, which `readSpreadsheet` reads. */
function isXmlDocument(bytes: Buffer): boolean {
  const sample = bytes.toString('latin1', 0, MARKUP_SAMPLE_BYTE_COUNT);
  return /^(ï»¿)?\s*</.test(sample) && !/<html|<table|schemas-microsoft-com/i.test(sample);
}

async function readSheets(context: TenantContext, bytes: Buffer): Promise<SpreadsheetSheet[]> {
  try {
    return await readSpreadsheet(context, bytes, READ_ROW_LIMIT);
  } catch (error) {
    if (!(error instanceof ValidationError) || error.code !== 'spreadsheet_unreadable') throw error;

    // The detection itself fails on a truncated file.
    const { ext = '', mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
    if (ext === 'pdf' || mime.startsWith('image/')) throw createUnsupportedError('pdf_or_image');
    throw ARCHIVE_EXTENSIONS.includes(ext) ? createUnsupportedError('archive') : error;
  }
}

/** Returns at least one document, each with 1 to `MAX_SUPPLY_LINE_COUNT` lines. */
export async function readNoteFile(
  context: TenantContext,
  bytes: Buffer,
  options: NoteOptions,
): Promise<{ notes: PrintedNote[]; layout: FileLayout }> {
  if (isXmlDocument(bytes)) {
    return { notes: [await readElectronicNote(context, bytes)], layout: EMPTY_LAYOUT };
  }
  return readSheetNotes(await readSheets(context, bytes), options, getToday(context));
}

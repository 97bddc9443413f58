import { normalizePlate } from '@domkrat/core/clients/plates';
import {
  clientFieldsSchema,
  vehicleFieldsSchema,
  type ClientFields,
  type VehicleFields,
} from '@domkrat/core/clients/schemas';
import { nameSchema } from '@domkrat/core/common/fieldSchemas';
import { getDayStart } from '@domkrat/core/common/localTime';
import { parsePastDateCell } from '@domkrat/core/imports/cells/dateCells';
import { parseIntegerCell } from '@domkrat/core/imports/cells/numberCells';
import {
  findBoolean,
  parseCodeCell,
  parseDigitsCell,
  parseMessengerCell,
  parseTextCell,
  type Cell,
} from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import { compact } from 'es-toolkit';
import { getToday, type TenantContext } from '../../../context';
import { validateValue, type FieldReader } from '../table/rowReader';

export type ImportedClientFields = Pick<
  ClientFields,
  'name' | 'phone' | 'messenger' | 'address' | 'notes' | 'marketing_consent_at'
>;
export type ClientValues = Partial<ImportedClientFields> & { name: string };
export type VehicleValues = Partial<Omit<VehicleFields, 'plate_format'>>;

const NO_NUMBER_PATTERN = /^(нет|б\/н|без номер(а|ов))$/i;
const optionalPhoneSchema = clientFieldsSchema.shape.phone.optional();
const optionalPlateSchema = vehicleFieldsSchema.shape.plate.optional();
const optionalVinSchema = vehicleFieldsSchema.shape.vin.optional();

function parseOptionalNumberCell(cell: Cell): string | undefined {
  const text = parseDigitsCell(cell);
  return NO_NUMBER_PATTERN.test(text) ? undefined : text;
}

function parseVinCell(cell: Cell): string | undefined {
  const text = parseCodeCell(cell);
  return NO_NUMBER_PATTERN.test(text) ? undefined : text;
}

function parseMultilineCell(cell: Cell): string {
  return String(cell)
    .split(/\r\n?|\n/)
    .map(parseTextCell)
    .join('\n');
}

/** Returns the time of the consent, or null for a refusal. */
function parseConsentCell(context: TenantContext, cell: Cell): string | null {
  const hasConsent = findBoolean(cell);
  if (hasConsent !== undefined) {
    return hasConsent ? context.now : null;
  }
  if (!/\d/.test(String(cell))) {
    throw new RowRejection('Укажите «да», «нет» или дату согласия');
  }

  const date = parsePastDateCell(cell, getToday(context));
  return getDayStart(date, context.organisation.time_zone).toISOString();
}

function readFullName(readField: FieldReader): string {
  const name = readField('name', parseTextCell, nameSchema);
  const nameWords = name?.split(' ') ?? [];

  // A file can have a column of full names beside the columns of their parts.
  function readMissingPart(field: 'last_name' | 'middle_name'): string | undefined {
    const part = readField(field, parseTextCell, nameSchema);
    return part && !nameWords.includes(part) ? part : undefined;
  }

  const parts = compact([readMissingPart('last_name'), name, readMissingPart('middle_name')]);
  if (parts.length === 0) {
    throw new RowRejection('Не указано имя клиента', 'missing_value');
  }
  return validateValue(parts.join(' '), nameSchema);
}

export function readClientValues(context: TenantContext, readField: FieldReader): ClientValues {
  const { shape } = clientFieldsSchema;

  return {
    name: readFullName(readField),
    phone: readField('phone', parseOptionalNumberCell, optionalPhoneSchema),
    messenger: readField('messenger', parseMessengerCell, shape.messenger),
    marketing_consent_at: readField(
      'marketing_consent_at',
      (cell) => parseConsentCell(context, cell),
      shape.marketing_consent_at,
    ),
    address: readField('address', parseTextCell, shape.address),
    notes: readField('notes', parseMultilineCell, shape.notes),
  };
}

export function readVehicleValues(readField: FieldReader): VehicleValues {
  const { shape } = vehicleFieldsSchema;
  const plate = readField('plate', parseOptionalNumberCell, optionalPlateSchema);

  return {
    plate: plate && normalizePlate(plate).plate,
    make: readField('make', parseTextCell, shape.make),
    model: readField('model', parseTextCell, shape.model),
    year: readField('year', parseIntegerCell, shape.year),
    vin: readField('vin', parseVinCell, optionalVinSchema),
    mileage: readField('mileage', parseIntegerCell, shape.mileage),
  };
}

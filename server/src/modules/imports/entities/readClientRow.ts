import { normalizePlate } from '@domkrat/core/clients/plates';
import {
  clientFieldsSchema,
  MAX_EXTRA_PHONE_COUNT,
  vehicleFieldsSchema,
  type ClientFields,
  type VehicleFields,
} from '@domkrat/core/clients/schemas';
import { nameSchema, percentSchema } from '@domkrat/core/common/fieldSchemas';
import { getDayStart } from '@domkrat/core/common/localTime';
import {
  findKppInTaxIdCell,
  parseKppCell,
  parsePhonesCell,
  parseTaxIdCell,
} from '@domkrat/core/imports/cells/contactCells';
import { parsePastDateCell } from '@domkrat/core/imports/cells/dateCells';
import {
  parseDayCountCell,
  parseIntegerCell,
  parsePercentCell,
} from '@domkrat/core/imports/cells/numberCells';
import {
  findBoolean,
  omitPlaceholder,
  parseClientKindCell,
  parseCodeCell,
  parseDigitsCell,
  parseMessengerCell,
  parseMultilineCell,
  parseTextCell,
  type Cell,
} from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { getToday, type TenantContext } from '../../../context';
import { validateValue, type FieldReader } from '../table/rowReader';

export type ClientValues = Partial<ClientFields> & { name: string };
export type VehicleValues = Partial<Omit<VehicleFields, 'plate_format'>>;

const phonesSchema = z.array(z.string()).max(MAX_EXTRA_PHONE_COUNT, 'Слишком много телефонов');
const optionalTaxIdSchema = clientFieldsSchema.shape.tax_id.optional();
const optionalKppSchema = clientFieldsSchema.shape.kpp.optional();
const optionalPlateSchema = vehicleFieldsSchema.shape.plate.optional();
const optionalVinSchema = vehicleFieldsSchema.shape.vin.optional();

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

/** Returns the main phone first. */
export function readPhones(readField: FieldReader): string[] {
  const fields = ['phone', 'extra_phones'] as const;
  return uniq(fields.flatMap((field) => readField(field, parsePhonesCell, phonesSchema) ?? []));
}

export function readTaxId(readField: FieldReader): string | undefined {
  return readField('tax_id', parseTaxIdCell, optionalTaxIdSchema);
}

export function readClientValues(context: TenantContext, readField: FieldReader): ClientValues {
  const { shape } = clientFieldsSchema;
  const [phone, ...extraPhones] = readPhones(readField);
  const discountPercent = readField('discount_pct', parsePercentCell, percentSchema);

  return {
    name: readFullName(readField),
    phone,
    extra_phones: extraPhones,
    kind: readField('kind', parseClientKindCell, shape.kind),
    tax_id: readTaxId(readField),
    kpp:
      readField('kpp', parseKppCell, optionalKppSchema) ??
      readField('tax_id', findKppInTaxIdCell, optionalKppSchema),
    payment_term_days: readField('payment_term_days', parseDayCountCell, shape.payment_term_days),
    service_discount_pct:
      readField('service_discount_pct', parsePercentCell, percentSchema) ?? discountPercent,
    goods_discount_pct:
      readField('goods_discount_pct', parsePercentCell, percentSchema) ?? discountPercent,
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
  const plate = readField(
    'plate',
    (cell) => omitPlaceholder(parseDigitsCell(cell)),
    optionalPlateSchema,
  );

  return {
    plate: plate && normalizePlate(plate).plate,
    make: readField('make', parseTextCell, shape.make),
    model: readField('model', parseTextCell, shape.model),
    year: readField('year', parseIntegerCell, shape.year),
    vin: readField('vin', (cell) => omitPlaceholder(parseCodeCell(cell)), optionalVinSchema),
    mileage: readField('mileage', parseIntegerCell, shape.mileage),
  };
}

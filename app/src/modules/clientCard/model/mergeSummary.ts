import { listClientPhones } from '@domkrat/core/clients/clientFields';
import { combineClients, combineVehicles } from '@domkrat/core/clients/mergeRules';
import type { Client, MergePreview, Vehicle } from '@domkrat/core/clients/schemas';
import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import { compact, difference } from 'es-toolkit';
import { formatFieldValue } from '../../../sync/describeFields';
import type { Tables } from '../../../sync/tables';
import { clientFieldFormats } from '../../clients/model/fieldFormats';

export interface SummaryRow {
  label: string;
  value: string;
}

export interface MergeSummary {
  /** The duplicate's values that the remaining record takes. */
  movedValues: SummaryRow[];
  /** The duplicate's values that the remaining record overrides. */
  lostValues: SummaryRow[];
}

/** The tables of `row_counts` that the user knows. The others are bookkeeping. */
const TABLE_LABELS = {
  vehicles: 'Автомобили',
  work_orders: 'Заказы',
  invoices: 'Счета',
  bank_transfers: 'Переводы',
  bookings: 'Записи',
  tyre_sets: 'Комплекты шин',
  recommendations: 'Рекомендации',
  message_logs: 'Сообщения',
  inbound_messages: 'Ответы клиента',
  reviews: 'Отзывы',
};

const CLIENT_FIELDS = [
  'name',
  'tax_id',
  'kpp',
  'address',
  'payment_term_days',
  'service_discount_pct',
  'goods_discount_pct',
] as const;
const VEHICLE_FIELDS = ['client_id', 'plate', 'make', 'model', 'year', 'vin', 'mileage'] as const;

export function listMovedRowCounts({ row_counts }: MergePreview): SummaryRow[] {
  return Object.entries(TABLE_LABELS).flatMap(([tableName, label]) => {
    const rowCount = row_counts[tableName];
    return rowCount ? { label, value: formatNumber(rowCount) } : [];
  });
}

function summarizeFields<Row>(
  fields: readonly (keyof Row & string)[],
  { target, source, result }: Record<'target' | 'source' | 'result', Row>,
  tables: Tables,
): MergeSummary {
  const summary: MergeSummary = { movedValues: [], lostValues: [] };

  for (const field of fields.filter((name) => source[name] && source[name] !== target[name])) {
    const [label = ''] = clientFieldFormats[field] ?? [];
    const value = formatFieldValue(field, source[field], clientFieldFormats, tables);
    summary[result[field] === source[field] ? 'movedValues' : 'lostValues'].push({ label, value });
  }
  return summary;
}

export function summarizeClientMerge(
  target: Client,
  source: Client,
  sourceDebt: number,
  tables: Tables,
): MergeSummary {
  const result = { ...target, ...combineClients(target, source) };
  const { movedValues, lostValues } = summarizeFields(
    CLIENT_FIELDS,
    { target, source, result },
    tables,
  );
  const phones = difference(listClientPhones(source), listClientPhones(target));

  return {
    lostValues,
    movedValues: compact([
      sourceDebt > 0 && { label: 'Долг', value: formatMoney(sourceDebt) },
      source.advance_balance > 0 && { label: 'Аванс', value: formatMoney(source.advance_balance) },
      source.loyalty_points !== 0 && { label: 'Баллы', value: formatNumber(source.loyalty_points) },
      phones.length > 0 && { label: 'Телефон', value: phones.map(formatPhone).join('\n') },
      ...movedValues,
      result.notes !== target.notes && { label: 'Заметка', value: source.notes },
    ]),
  };
}

export function summarizeVehicleMerge(
  target: Vehicle,
  source: Vehicle,
  tables: Tables,
): MergeSummary {
  const result = { ...target, ...combineVehicles(target, source) };
  return summarizeFields(VEHICLE_FIELDS, { target, source, result }, tables);
}

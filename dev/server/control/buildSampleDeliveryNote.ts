import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { convertToRoubles, divideAmount, multiplyAmount } from '@domkrat/core/common/money';
import { UNIT_LABELS } from '@domkrat/core/common/quantity';
import { getToday } from '@domkrat/server/context';
import { matchTenant } from '@domkrat/server/database/conditions';
import { getOrganisation } from '@domkrat/server/database/organisationQueries';
import { items, type ItemRow } from '@domkrat/server/database/schema/stock';
import { listAwaitedLines } from '@domkrat/server/modules/suppliers/awaitedLines';
import { utils, write } from '@e965/xlsx';
import { and, not } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { SUPPLIERS } from '../demo/data/suppliers';
import type { DevServer } from '../startDevServer';

const LINE_COUNT = 25;
const VAT_FACTOR = 1.22;

type SampleLine = Pick<ItemRow, 'sku' | 'name' | 'unit' | 'qty' | 'cost'>;

const NEW_LINES: SampleLine[] = [
  { sku: '64210NL', name: 'Лампа H7 Osram Night Breaker', unit: 'piece', qty: 4, cost: 89_000 },
  { sku: '0986356954', name: 'Провода высоковольтные Bosch', unit: 'set', qty: 1, cost: 214_000 },
  { sku: 'BW-7414', name: 'Датчик износа колодок Brembo', unit: 'piece', qty: 2, cost: 45_550 },
];

const COLUMN_WIDTHS = {
  '№ п/п': 6,
  'Код товара': 16,
  'Наименование товара': 50,
  'Единица измерения': 18,
  Количество: 12,
  'Стоимость без налога': 20,
  'Налоговая ставка': 16,
  'Стоимость с налогом': 20,
};

function calculateLineTotal({ cost, qty }: SampleLine): number {
  return multiplyAmount(cost, qty);
}

function buildLineCells(line: SampleLine, index: number): (string | number)[] {
  const total = calculateLineTotal(line);
  const netTotal = convertToRoubles(divideAmount(total, VAT_FACTOR));
  const { sku, name, unit, qty } = line;

  return [index + 1, sku, name, UNIT_LABELS[unit], qty, netTotal, '22%', convertToRoubles(total)];
}

/** An УПД of the first demo supplier: the parts that orders await now, low stock and new articles. */
export async function buildSampleDeliveryNote(
  { services, clock }: DevServer,
  orgId: string,
): Promise<Buffer> {
  const { database } = services;
  const organisation = await getOrganisation(database, orgId);
  const context = { services, database, organisation, now: clock.now().toISOString() };
  const supplier = SUPPLIERS[0]?.fields;

  const itemRows = await database
    .select()
    .from(items)
    .where(and(matchTenant(context, items), not(items.archived)))
    .orderBy(items.qty, items.name);
  const awaitedLines = (await listAwaitedLines(context)).flatMap((line) =>
    itemRows
      .filter(({ id }) => id === line.item_id)
      .map((item) => ({ ...item, qty: line.shortfall_qty, cost: line.expected_cost ?? item.cost })),
  );
  const stockLines = itemRows
    .filter(({ qty, min_qty }) => qty >= 0 && min_qty > 0)
    .map((item) => ({ ...item, qty: item.min_qty }));
  const lines = [...awaitedLines, ...NEW_LINES, ...stockLines]
    .filter(({ cost }) => cost > 0)
    .slice(0, LINE_COUNT);

  const sheet = utils.aoa_to_sheet([
    [`Универсальный передаточный документ № 2088 от ${formatNumericDate(getToday(context))}`],
    ['Продавец:', '', `ООО «${supplier?.name}»`],
    ['ИНН/КПП продавца:', '', `${supplier?.tax_id}/500001001`],
    ['Покупатель:', '', organisation.name],
    [],
    Object.keys(COLUMN_WIDTHS),
    ...lines.map(buildLineCells),
    ['Всего к оплате', '', '', '', '', '', 'X', convertToRoubles(sumBy(lines, calculateLineTotal))],
  ]);
  sheet['!cols'] = Object.values(COLUMN_WIDTHS).map((width) => ({ wch: width }));

  return write(utils.book_new(sheet, 'УПД'), { type: 'buffer', bookType: 'xlsx' }) as Buffer;
}

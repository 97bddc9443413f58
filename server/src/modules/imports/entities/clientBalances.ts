import { amountSchema, localDateSchema } from '@domkrat/core/common/fieldSchemas';
import { parseDateCell, parsePastDateCell } from '@domkrat/core/imports/cells/dateCells';
import { parseAmountCell, parsePointsCell } from '@domkrat/core/imports/cells/numberCells';
import { IMPORT_FIELD_LABELS } from '@domkrat/core/imports/fields';
import { and, ne } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import { getToday, type TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { bankTransfers } from '../../../database/schema/bankTransfers';
import { clients } from '../../../database/schema/clients';
import { workOrders } from '../../../database/schema/orders';
import { loyaltyEntries } from '../../../database/schema/payments';
import { listOpeningBalances, type OpeningAmounts } from '../../balances/openingBalances';
import { sumDebtsByClient } from '../../finance/analytics/balances';
import type { Table } from '../table/tableRows';
import type { StoredClient } from './clientIndex';
import type { ImportRow } from './importer';
import { planOpeningAmount } from './planOpeningAmount';

const BALANCE_FIELDS = ['debt', 'advance', 'points'] as const;
/** A refund can leave a negative balance, which an export then holds. */
const pointsSchema = z.int().max(1_000_000, 'Не больше 1 000 000');

export type BalanceValues = Partial<OpeningAmounts & Record<'due_date' | 'last_visit_at', string>>;

type BalancePlanner = (
  client: StoredClient,
  row: ImportRow,
) => { values: BalanceValues; notices: (string | false)[] };

/** Returns the clients that have an order, a transfer or points other than opening ones. */
async function listActiveClientIds(context: TenantContext): Promise<Set<string | null>> {
  const clientIds = new Set<string | null>();

  for (const table of [workOrders, bankTransfers, loyaltyEntries]) {
    const rows = await context.database
      .selectDistinct({ id: table.client_id })
      .from(table)
      .where(
        and(
          matchTenant(context, table),
          ne(table.kind, table === workOrders ? 'imported' : 'opening'),
        ),
      );
    rows.forEach(({ id }) => clientIds.add(id));
  }
  return clientIds;
}

async function listAllOpeningBalances(
  context: TenantContext,
): Promise<Map<string, OpeningAmounts>> {
  const rows = await context.database
    .select({ id: clients.id })
    .from(clients)
    .where(matchTenant(context, clients));

  const balances = new Map<string, OpeningAmounts>();
  for (const ids of chunk(
    rows.map(({ id }) => id),
    1000,
  )) {
    (await listOpeningBalances(context, ids)).forEach((amounts, id) => balances.set(id, amounts));
  }
  return balances;
}

/** Plans the opening balances and the last visit of a row. */
export async function createBalancePlanner(
  context: TenantContext,
  { layout }: Table,
): Promise<BalancePlanner> {
  const today = getToday(context);
  const stored = BALANCE_FIELDS.some((field) => field in layout.column_mapping)
    ? {
        openingBalances: await listAllOpeningBalances(context),
        debts: await sumDebtsByClient(context),
        activeClientIds: await listActiveClientIds(context),
      }
    : undefined;

  return (client, { readField, readText }) => {
    const amounts = {
      debt: readField('debt', parseAmountCell, amountSchema),
      advance: readField('advance', parseAmountCell, amountSchema),
      points: readField('points', parsePointsCell, pointsSchema),
    };
    const currentAmounts = {
      debt: stored?.debts.get(client.id) ?? 0,
      advance: client.advance_balance,
      points: client.loyalty_points,
    };
    const isExportedRow = [client.id, ...client.merged_ids].includes(readText('id'));
    const values: BalanceValues = {};

    const notices = BALANCE_FIELDS.map((field) => {
      const { amount, notice } = planOpeningAmount(IMPORT_FIELD_LABELS[field], amounts[field], {
        openingAmount: stored?.openingBalances.get(client.id)?.[field] ?? 0,
        currentAmount: currentAmounts[field],
        isExportedBalance: isExportedRow && !!stored?.activeClientIds.has(client.id),
      });
      if (amount && field === 'points' && client.kind === 'company') {
        return 'Баллы не загружены: у организаций их не бывает';
      }
      if (amount && amount < 0) return 'Баллы не загружены: число отрицательное';
      if (amount) values[field] = amount;
      return notice;
    });

    const dueDate = readField('due_date', (cell) => parseDateCell(cell, today), localDateSchema);
    const visitDate = readField(
      'last_visit_at',
      (cell) => parsePastDateCell(cell, today),
      localDateSchema,
    );
    if (dueDate && values.debt) values.due_date = dueDate;
    if (visitDate && visitDate > (client.last_visit_at ?? '')) values.last_visit_at = visitDate;
    return { values, notices };
  };
}

/** A client's balance is repeated in the row of each vehicle. Returns what `values` adds, or null for a conflict. */
export function omitRepeatedBalances(
  values: BalanceValues,
  earlierValues: BalanceValues,
): BalanceValues | null {
  const addedValues = { ...values };

  for (const field of [...BALANCE_FIELDS, 'due_date'] as const) {
    if (values[field] === undefined || earlierValues[field] === undefined) continue;
    if (values[field] !== earlierValues[field]) return null;
    addedValues[field] = undefined;
  }
  return addedValues;
}

import { randomUUID } from 'node:crypto';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { createSchedule } from '@domkrat/core/payments/instalments/schedule';
import { and, eq, exists, sql, type SQL } from 'drizzle-orm';
import { getToday, type TenantContext, type TenantWriteContext } from '../../context';
import { matchReference, matchRows, sumValues } from '../../database/conditions';
import { bankTransfers } from '../../database/schema/bankTransfers';
import { clients } from '../../database/schema/clients';
import { workOrders } from '../../database/schema/orders';
import { instalmentPlans, loyaltyEntries } from '../../database/schema/payments';
import { recordLoyaltyEntries } from '../clients/recordLoyaltyEntries';
import { recordBankTransfers } from '../clients/transferLedger';
import { insertPlans } from '../instalments/planWrites';
import { recordImportedOrders } from './importedOrders';

export const OPENING_DEBT_NAME = 'Долг на начало учёта';

export interface OpeningAmounts {
  debt: number;
  advance: number;
  points: number;
}

export interface OpeningBalance extends Partial<OpeningAmounts> {
  client_id: string;
  /** The due date of `debt`. The default is today. */
  due_date?: LocalDate;
}

/** An opening debt is an imported order with a plan. Imported history has none. */
export function matchOpeningDebt({ database }: TenantContext): SQL | undefined {
  const plans = database
    .select()
    .from(instalmentPlans)
    .where(matchReference(instalmentPlans, instalmentPlans.order_id, workOrders));

  return and(eq(workOrders.kind, 'imported'), exists(plans));
}

async function recordOpeningDebts(
  context: TenantWriteContext,
  balances: readonly OpeningBalance[],
): Promise<void> {
  const today = getToday(context);
  const debts = balances.flatMap(({ client_id, debt, due_date = today }) =>
    debt ? [{ id: randomUUID(), client_id, debt, due_date }] : [],
  );

  await recordImportedOrders(
    context,
    debts.map(({ id, client_id, debt }) => ({
      id,
      client_id,
      date: today,
      lines: [{ kind: 'service', name: OPENING_DEBT_NAME, qty: 1, price: debt }],
      isPaid: false,
    })),
  );
  await insertPlans(
    context,
    debts.map(({ id, debt, due_date }) => ({
      ...createSchedule(debt, { instalment_count: 1, first_due_date: due_date }),
      order_id: id,
    })),
  );
}

/** Adds each positive amount to its client. None enters sales, revenue, pay or the register. */
export async function recordOpeningBalances(
  context: TenantWriteContext,
  balances: readonly OpeningBalance[],
): Promise<void> {
  const date = getToday(context);

  await recordOpeningDebts(context, balances);
  await recordBankTransfers(
    context,
    balances.flatMap(({ client_id, advance }) =>
      advance ? [{ id: randomUUID(), client_id, kind: 'opening', amount: advance, date }] : [],
    ),
  );
  await recordLoyaltyEntries(
    context,
    balances.map(({ client_id, points = 0 }) => ({
      client_id,
      order_id: null,
      kind: 'opening',
      points,
    })),
  );
}

/** Returns the opening amounts that each client has received, net of their cancellations. */
export async function listOpeningBalances(
  context: TenantContext,
  clientIds: readonly string[],
): Promise<Map<string, OpeningAmounts>> {
  const { database } = context;
  const debt = database
    .select({ amount: sumValues(workOrders.total) })
    .from(workOrders)
    .where(
      and(
        matchReference(workOrders, workOrders.client_id, clients),
        eq(workOrders.status, 'closed'),
        matchOpeningDebt(context),
      ),
    );
  const advance = database
    .select({ amount: sumValues(bankTransfers.amount) })
    .from(bankTransfers)
    .where(
      and(
        matchReference(bankTransfers, bankTransfers.client_id, clients),
        eq(bankTransfers.kind, 'opening'),
      ),
    );
  const points = database
    .select({ amount: sumValues(loyaltyEntries.points) })
    .from(loyaltyEntries)
    .where(
      and(
        matchReference(loyaltyEntries, loyaltyEntries.client_id, clients),
        eq(loyaltyEntries.kind, 'opening'),
      ),
    );

  const rows = await database
    .select({
      id: clients.id,
      debt: sql`${debt}`.mapWith(Number),
      advance: sql`${advance}`.mapWith(Number),
      points: sql`${points}`.mapWith(Number),
    })
    .from(clients)
    .where(matchRows(context, clients, clientIds));
  return new Map(rows.map(({ id, ...amounts }) => [id, amounts]));
}

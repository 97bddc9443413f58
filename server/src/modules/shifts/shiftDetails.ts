import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import { getLocalDate } from '@domkrat/core/common/localTime';
import {
  shiftTotalsSchema,
  type CashCollection,
  type CashShift,
} from '@domkrat/core/shifts/schemas';
import { canViewShiftAmounts, omitShiftAmounts } from '@domkrat/core/shifts/shiftAccess';
import { calculateExpectedCash, calculateShiftTotals } from '@domkrat/core/shifts/shiftTotals';
import { and } from 'drizzle-orm';
import { groupBy, omit, partition } from 'es-toolkit';
import { getToday, type EmployeeContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { listRowsByIds } from '../../database/rowsById';
import { cashShifts, type CashShiftRow } from '../../database/schema/shifts';
import { NotFoundError } from '../../errors';
import { listShiftDocuments } from '../fiscal/queries';
import { listCashCollections, listPaymentGroups } from './cashBalance';
import { getLastShiftNumber, listFloatDifferences } from './queries';

type ReportedShift = CashShiftRow & Pick<CashShift, 'z_report' | 'receipts'>;

export function canViewAmounts(context: EmployeeContext, { closed_at }: CashShiftRow): boolean {
  const closingDate = closed_at && getLocalDate(closed_at, context.organisation.time_zone);
  return canViewShiftAmounts(context.permissions, closingDate, getToday(context));
}

async function omitAmounts(context: EmployeeContext, shift: ReportedShift): Promise<CashShift> {
  const isLastShift =
    shift.status === 'open' || shift.number === (await getLastShiftNumber(context));
  return omitShiftAmounts(omit(shift, ['totals']), context.permissions, isLastShift);
}

async function addAmounts(
  context: EmployeeContext,
  shift: ReportedShift & Pick<CashShift, 'float_difference'>,
  collections: CashCollection[],
): Promise<CashShift> {
  const totals = shift.totals
    ? shiftTotalsSchema.parse(shift.totals)
    : calculateShiftTotals(await listPaymentGroups(context, shift.id), collections);

  return {
    ...shift,
    totals,
    collections,
    expected_cash: calculateExpectedCash(shift.float, totals),
  };
}

async function buildShiftDetails(
  context: EmployeeContext,
  rows: CashShiftRow[],
): Promise<CashShift[]> {
  const shiftIds = rows.map((shift) => shift.id);
  const collectionsByShiftId = groupBy(
    await listCashCollections(context, shiftIds),
    (collection) => collection.shift_id,
  );
  const documentsByShiftId = groupBy(
    await listShiftDocuments(context, shiftIds),
    (document) => document.shift_id,
  );
  const floatDifferences = await listFloatDifferences(context, rows);

  const shifts: CashShift[] = [];
  for (const [index, row] of rows.entries()) {
    const documents = documentsByShiftId[row.id] ?? [];
    const [zReports, receipts] = partition(documents, ({ kind }) => kind === 'z_report');
    const shift = { ...row, z_report: zReports[0] ?? null, receipts };
    shifts.push(
      canViewAmounts(context, shift)
        ? await addAmounts(
            context,
            { ...shift, float_difference: floatDifferences[index] },
            collectionsByShiftId[shift.id] ?? [],
          )
        : await omitAmounts(context, shift),
    );
  }
  return shifts;
}

export async function listShiftsByIds(
  context: EmployeeContext,
  ids: string[],
): Promise<CashShift[]> {
  return buildShiftDetails(context, await listRowsByIds(context, cashShifts, ids));
}

export async function getShift(context: EmployeeContext, id: string): Promise<CashShift> {
  const [shift] = await listShiftsByIds(context, [id]);

  if (!shift) {
    throw new NotFoundError('Shift', id);
  }
  return shift;
}

export async function listShifts(
  context: EmployeeContext,
  query: PageQuery,
): Promise<ListResponse<CashShift>> {
  const pagination = createPagination(query, cashShifts.number, cashShifts.id);
  const rows = await context.database
    .select()
    .from(cashShifts)
    .where(and(matchTenant(context, cashShifts), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  const page = pagination.buildPage(rows);
  return { ...page, data: await buildShiftDetails(context, page.data) };
}

import type { ListResponse } from '@domkrat/core/api/envelope';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type {
  UnassignedLine,
  UnassignedLineCount,
  UnassignedLineQuery,
} from '@domkrat/core/payroll/corrections';
import type { TenantContext } from '../../context';
import { orderLines } from '../../database/schema/orders';
import { countFlaggedLines, listFlaggedLines } from './flaggedLines';

export async function countUnassignedLines(
  context: TenantContext,
  range: DateRange,
): Promise<UnassignedLineCount> {
  return { line_count: await countFlaggedLines(context, orderLines.is_pay_unassigned, range) };
}

export function listUnassignedLines(
  context: TenantContext,
  query: UnassignedLineQuery,
): Promise<ListResponse<UnassignedLine>> {
  return listFlaggedLines(context, orderLines.is_pay_unassigned, query);
}

// `StatementCachingClient` does not cache a comparison with a parameter, because the best plan can
// depend on its value. The planner cannot read the value of a subquery, so a comparison with one of
// these is planned once. They suit a statement whose rows are found by another condition.
import type { LocalDate } from '@domkrat/core/common/localTime';
import { sql, type SQL } from 'drizzle-orm';

export function selectInstant(instant: string): SQL {
  return sql`(select ${instant}::timestamptz)`;
}

export function selectDate(date: LocalDate): SQL {
  return sql`(select ${date}::date)`;
}

import { dropRightWhile, orderBy, uniq, uniqBy } from 'es-toolkit';
import { isFinding, isUnchecked } from './checks';
import { getCheckKey } from './identifiers';
import type { CheckResult, Inspection, VisitResults } from './schemas';

/** The order in progress and the one before it. */
const KEPT_ORDER_COUNT = 2;

function isPlainPass(result: CheckResult): boolean {
  return result.measurement === null && !isFinding(result);
}

/**
 * Reduces a vehicle's results to those that a phone caches. A pass without a measurement stays only
 * where it supersedes an older finding or measurement.
 */
export function compactResults(results: readonly CheckResult[]): CheckResult[] {
  const filledResults = results.filter(
    (result) => !isUnchecked(result) || result.measurement !== null,
  );
  const newestFirst = orderBy(filledResults, ['inspected_at'], ['desc']);

  return uniq(newestFirst.map(getCheckKey)).flatMap((key) => {
    const checkResults = newestFirst.filter((result) => getCheckKey(result) === key);
    const latestResults = uniqBy(checkResults, (result) => result.order_id).slice(
      0,
      KEPT_ORDER_COUNT,
    );
    return dropRightWhile(latestResults, isPlainPass);
  });
}

/** Returns the visits newest first. Naming each visit once nearly halves a history in the cache. */
export function groupResultsByVisit(results: readonly CheckResult[]): VisitResults[] {
  const visitsByKey = new Map<string, VisitResults>();

  for (const { order_id, inspected_at, name, status, measurement, measurement_unit } of results) {
    const key = `${order_id} ${inspected_at}`;
    const visit = visitsByKey.get(key) ?? { order_id, inspected_at, results: [] };
    visit.results.push({ name, status, measurement, measurement_unit });
    visitsByKey.set(key, visit);
  }
  return orderBy([...visitsByKey.values()], ['inspected_at'], ['desc']);
}

export function listVisitResults(visits: readonly VisitResults[]): CheckResult[] {
  return visits.flatMap(({ results, ...visit }) =>
    results.map((result) => ({ ...result, ...visit })),
  );
}

/** Returns the result of the same check in an earlier order. `results` are newest first. */
export function findPreviousResult(
  results: readonly CheckResult[],
  inspection: Pick<Inspection, 'order_id' | 'created_at'>,
  check: { name: string },
): CheckResult | undefined {
  return results.find(
    (result) =>
      result.order_id !== inspection.order_id &&
      result.inspected_at <= inspection.created_at &&
      getCheckKey(result) === getCheckKey(check),
  );
}

/** A direct comparator is several times faster than `orderBy` without a JIT compiler. */
export function sortByNewest<Row extends { created_at: string }>(rows: readonly Row[]): Row[] {
  return rows.slice().sort((first, second) => {
    if (first.created_at > second.created_at) return -1;
    return first.created_at < second.created_at ? 1 : 0;
  });
}

/** Looks up a row by a nullable reference, such as an order's `vehicle_id`. */
export function findRow<Row>(
  table: ReadonlyMap<string, Row>,
  id: string | null | undefined,
): Row | undefined {
  return id ? table.get(id) : undefined;
}

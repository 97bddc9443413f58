import { compact, uniq } from 'es-toolkit';
import type { Employee } from '../employees/schemas';
import type { OrderLine } from '../orders/schemas';

/** An approved line goes to its author if they are a mechanic, or else to the order's only assignee. */
export function selectAssigneeId(
  author: Pick<Employee, 'id' | 'role'> | undefined,
  lines: readonly Pick<OrderLine, 'mechanic_id'>[],
): string | null {
  if (author?.role === 'mechanic') {
    return author.id;
  }

  const [assigneeId = null, ...otherIds] = uniq(compact(lines.map((line) => line.mechanic_id)));
  return otherIds.length === 0 ? assigneeId : null;
}

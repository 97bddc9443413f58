import type { Employee } from '../employees/schemas';
import { findOnlyMechanicId } from '../orders/listOrderMechanicIds';
import type { Assignment } from '../orders/mechanicShares';

/** An approved line goes to its author if they are a mechanic, or else to the order's only assignee. */
export function selectAssigneeId(
  author: Pick<Employee, 'id' | 'role'> | undefined,
  lines: readonly Assignment[],
): string | null {
  return author?.role === 'mechanic' ? author.id : findOnlyMechanicId({ lines });
}

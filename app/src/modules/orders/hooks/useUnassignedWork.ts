import type { AssignMechanicInput } from '@domkrat/core/orders/inputSchemas';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { listUnassignedLines } from '@domkrat/core/payroll/orderPay';
import { useState } from 'react';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { findRow } from '../../../sync/findRow';
import { useTable } from '../../../sync/useCache';
import { buildAssignMechanicRequest } from '../services/payRequests';

interface UnassignedWork {
  /** The lines whose pay would go to nobody, or else those just assigned, which can be corrected. */
  lines: OrderLine[];
  assignMechanic: (mechanicId: string) => Promise<void>;
}

export function useUnassignedWork(order: WorkOrder): UnassignedWork {
  const items = useTable('items');
  const [assignedLineIds, setAssignedLineIds] = useState<string[]>([]);
  const { sendWrite } = useOnlineWrite((input: AssignMechanicInput) =>
    buildAssignMechanicRequest(order.id, input),
  );

  const unassignedLines = listUnassignedLines(
    order,
    (line) => !!findRow(items, line.item_id)?.promo_pct,
  );
  const lines =
    unassignedLines.length > 0
      ? unassignedLines
      : order.lines.filter(({ id }) => assignedLineIds.includes(id));

  async function assignMechanic(mechanic_id: string): Promise<void> {
    const line_ids = lines.map(({ id }) => id);

    setAssignedLineIds(line_ids);
    await sendWrite({ mechanic_id, line_ids });
  }

  return { lines, assignMechanic };
}

import type { TenantWriteContext } from '../../context';
import { boardColumns } from '../../database/schema/board';

const SYSTEM_COLUMNS = [
  { system_status: 'intake', title: 'Приёмка' },
  { system_status: 'in_progress', title: 'В работе' },
  { system_status: 'ready', title: 'Готов' },
  { system_status: 'handed_over', title: 'Выдан' },
] as const;

export async function insertSystemColumns(context: TenantWriteContext): Promise<void> {
  await context.database.insert(boardColumns).values(
    SYSTEM_COLUMNS.map((column, position) => ({
      ...column,
      position,
      org_id: context.organisation.id,
    })),
  );
}

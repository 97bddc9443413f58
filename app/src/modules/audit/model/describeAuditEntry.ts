import type { AuditEntry } from '@domkrat/core/audit/schemas';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import type { Tables } from '../../../sync/tables';

export interface AuditDescription {
  title: string;
  /** One line of text for each recorded value. */
  values: string[];
}

/** An action that this build does not define gets a generic title. */
export function describeAuditEntry(
  { action, details }: Pick<AuditEntry, 'action' | 'details'>,
  actionDescriptions: ActionDescriptions,
  tables: Tables,
): AuditDescription {
  const [title, formatDetails] = actionDescriptions[action] ?? ['Изменены данные'];
  const values = formatDetails?.(details, tables) ?? [];

  return { title, values: values.filter((value) => value !== false) };
}

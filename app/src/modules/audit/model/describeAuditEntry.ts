import type { AuditEntry } from '@domkrat/core/audit/schemas';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import type { Tables } from '../../../sync/tables';
import { employeeActionDescriptions } from '../../employees/model/employeeActionDescriptions';
import { marketingActionDescriptions } from '../../marketing/model/marketingActionDescriptions';
import { messageActionDescriptions } from '../../messages/model/messageActionDescriptions';
import { orderActionDescriptions } from '../../orders/model/orderActionDescriptions';
import { recommendationActionDescriptions } from '../../recommendations/model/recommendationActionDescriptions';
import { shopActionDescriptions } from './shopActionDescriptions';

export interface AuditDescription {
  title: string;
  /** One line of text for each recorded value. */
  values: string[];
}

const actionDescriptions: ActionDescriptions = {
  ...employeeActionDescriptions,
  ...shopActionDescriptions,
  ...messageActionDescriptions,
  ...marketingActionDescriptions,
  ...recommendationActionDescriptions,
  ...orderActionDescriptions,
};

/** An action that this build does not define gets a generic title. */
export function describeAuditEntry(
  { action, details }: Pick<AuditEntry, 'action' | 'details'>,
  tables: Tables,
): AuditDescription {
  const [title, formatDetails] = actionDescriptions[action] ?? ['Изменены данные'];
  const values = formatDetails?.(details, tables) ?? [];

  return { title, values: values.filter((value) => value !== false) };
}

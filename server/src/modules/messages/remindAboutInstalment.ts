import { buildDebtReminderValues } from '@domkrat/core/messages/placeholderValues';
import { getNextReminderDate } from '@domkrat/core/messages/sendingRules';
import { getToday, type WriteContext } from '../../context';
import { requireClientId } from '../../database/requireClientId';
import { getRowById } from '../../database/rowsById';
import { clients } from '../../database/schema/clients';
import { workOrders } from '../../database/schema/orders';
import { ConflictError } from '../../errors';
import { findOpenPlan } from '../instalments/queries';
import { findLastOrderMessage } from './queries';
import { queueMessage } from './queueMessage';
import { listCoveredDebts } from './remindableDebts';

/** Returns the message's id. A failed reminder does not count towards the 3-day limit. */
export async function remindAboutInstalment(
  context: WriteContext,
  orderId: string,
): Promise<string> {
  const order = await getRowById(context, workOrders, orderId);
  const plan = await findOpenPlan(context, orderId);
  if (!plan) {
    throw new ConflictError(
      'reminder_without_plan',
      `Order ${orderId} has no open instalment plan`,
    );
  }

  const client = await getRowById(context, clients, requireClientId(order));
  const isCompany = client.kind === 'company';
  const debts = await listCoveredDebts(context, client.id, orderId);
  if (!debts.some((debt) => debt.plan.id === plan.id)) {
    throw new ConflictError(
      'reminder_without_invoice',
      `Order ${orderId} of a company is on no unpaid invoice`,
    );
  }

  const today = getToday(context);
  const lastReminder = await findLastOrderMessage(context, order, 'instalment_reminder', {
    includesOtherOrders: isCompany,
  });
  const next_date =
    lastReminder && getNextReminderDate(lastReminder.at, context.organisation.time_zone);
  if (next_date && today < next_date) {
    throw new ConflictError(
      'reminder_too_soon',
      `Order ${orderId} can get its next reminder on ${next_date}`,
      { next_date },
    );
  }

  context.auditEvents.push({
    action: 'instalment_reminder.requested',
    entity_id: plan.id,
    order_id: orderId,
  });
  return queueMessage(context, {
    template: 'instalment_reminder',
    client_id: requireClientId(order),
    order_id: orderId,
    values: buildDebtReminderValues(debts, today),
  });
}

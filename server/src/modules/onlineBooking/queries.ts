import { findClientByPhone } from '@domkrat/core/onlineBooking/requests';
import type { AnsweredRequest } from '@domkrat/core/onlineBooking/schemas';
import { and, eq, ne } from 'drizzle-orm';
import type { EmployeeContext, TenantContext } from '../../context';
import { matchClientPhones } from '../../database/clientConditions';
import { matchTenant } from '../../database/conditions';
import { clients, type ClientRow } from '../../database/schema/clients';
import { messageLogs } from '../../database/schema/messages';
import { getVisibleBooking } from '../schedule/redactCallerPhone';

export async function findVisitorClient(
  context: TenantContext,
  phone: string,
): Promise<ClientRow | undefined> {
  const candidates = await context.database
    .select()
    .from(clients)
    .where(and(matchTenant(context, clients), matchClientPhones([phone])));

  return findClientByPhone(candidates, phone);
}

export async function getAnsweredRequest(
  context: EmployeeContext,
  id: string,
): Promise<AnsweredRequest> {
  const messageCount = await context.database.$count(
    messageLogs,
    and(
      matchTenant(context, messageLogs),
      eq(messageLogs.cause_id, id),
      ne(messageLogs.status, 'failed'),
    ),
  );

  return { ...(await getVisibleBooking(context, id)), is_client_notified: messageCount > 0 };
}

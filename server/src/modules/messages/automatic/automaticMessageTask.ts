import { canSendAt } from '@domkrat/core/messages/sendingRules';
import type { TemplateName } from '@domkrat/core/messages/templateDefinitions';
import { and, eq, not, notExists } from 'drizzle-orm';
import { shuffle } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { messageTemplates } from '../../../database/schema/messages';
import { organisations } from '../../../database/schema/organisations';
import type { PeriodicTask } from '../../../jobs/periodicTasks';
import { processAllItems } from '../../../jobs/processAllItems';
import type { Services } from '../../../services';
import { runTenantWrite } from '../../../writes/runTenantWrite';

/** Bounds one transaction. The next run takes the rest. */
const MAX_MESSAGE_COUNT = 100;

interface AutomaticMessage<Subject> {
  template: TemplateName;
  intervalMs: number;
  /** Returns the plans, bookings or orders that need the message and have not had it. */
  listDueSubjects(context: TenantContext): Promise<Subject[]>;
  queueSubjectMessages(context: TenantWriteContext, subjects: Subject[]): Promise<unknown>;
}

/** Returns a context for each organisation that sends `template` at this time. */
async function listSendingContexts(
  services: Services,
  template: TemplateName,
): Promise<TenantContext[]> {
  const { database, clock } = services;
  const now = clock.now().toISOString();

  const disabledTemplate = database
    .select()
    .from(messageTemplates)
    .where(
      and(
        eq(messageTemplates.org_id, organisations.id),
        eq(messageTemplates.template, template),
        not(messageTemplates.is_enabled),
      ),
    );
  const organisationRows = await database
    .select()
    .from(organisations)
    .where(and(not(organisations.suspended), notExists(disabledTemplate)));

  return organisationRows
    .filter(({ time_zone }) => canSendAt('automatic', now, time_zone))
    .map((organisation) => ({ services, database, organisation, now }));
}

export function defineAutomaticMessageTask<Subject>(
  message: AutomaticMessage<Subject>,
): PeriodicTask {
  async function queueDueMessages(context: TenantContext): Promise<void> {
    if ((await message.listDueSubjects(context)).length === 0) {
      return;
    }

    // The subjects are read again under the lock, because another process runs the same task.
    await runTenantWrite(context.services, context.organisation.id, async (writeContext) =>
      message.queueSubjectMessages(
        writeContext,
        (await message.listDueSubjects(writeContext)).slice(0, MAX_MESSAGE_COUNT),
      ),
    );
  }

  return {
    name: `queue_${message.template}_messages`,
    intervalMs: message.intervalMs,
    async run(services) {
      const contexts = await listSendingContexts(services, message.template);

      // In the same order, two processes would both lock each organisation for the same subjects.
      await processAllItems(shuffle(contexts), queueDueMessages);
    },
  };
}

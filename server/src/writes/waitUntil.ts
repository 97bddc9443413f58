import type { TenantContext } from '../context';
import { getOrganisation } from '../database/organisationQueries';

/**
 * Evaluates `isSatisfied` after each commit of the organisation, until it is true, `timeoutMs`
 * passes or the server stops. Call it outside a write.
 */
export async function waitUntil(
  { services, organisation }: TenantContext,
  timeoutMs: number,
  isSatisfied: () => Promise<boolean>,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;

  while (performance.now() < deadline && !services.revisionListener.isStopped()) {
    // The revision is read before the condition, so a commit between the two ends the wait.
    const { current_revision } = await getOrganisation(services.database, organisation.id);
    if (await isSatisfied()) {
      return;
    }

    const remainingMs = Math.max(0, deadline - performance.now());
    await services.revisionListener.waitForCommit(organisation.id, current_revision, remainingMs);
  }
}

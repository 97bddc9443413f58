import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import type { TenantContext } from '../../context';
import { resolveEditTime } from '../../writes/mergePatch';

const MAX_BACKDATING_MS = 30 * DAY_MS;

/**
 * Returns the time of a movement, a count or a price change. A `deviceTime` before the item's
 * creation or over 30 days back comes from a wrong clock, and is replaced by the server's time.
 */
export function resolveStockTime(
  context: TenantContext,
  deviceTime: string | undefined,
  itemCreatedAt: string | null = null,
): string {
  if (deviceTime === undefined) {
    return context.now;
  }

  const editTime = resolveEditTime(context, deviceTime);
  const isTooOld = editTime < addMilliseconds(context.now, -MAX_BACKDATING_MS);
  const isBeforeCreation = itemCreatedAt !== null && editTime < itemCreatedAt;

  return isTooOld || isBeforeCreation ? context.now : editTime;
}

/** A `storedTime` later than now was written earlier, while the server's clock was ahead. */
export function isAfterCount(
  context: TenantContext,
  storedTime: string,
  countedAt: string,
): boolean {
  return storedTime > countedAt && storedTime <= context.now;
}

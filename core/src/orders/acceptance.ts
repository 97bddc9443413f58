import type { WorkOrder } from './schemas';

type Acceptance = Pick<WorkOrder, 'accepted_at' | 'advisor_id' | 'promised_at'>;

export function isPromisedBefore(
  promisedAt: string | null | undefined,
  intakeTime: string,
): boolean {
  return typeof promisedAt === 'string' && promisedAt < intakeTime;
}

/** Returns the fields that change when an order becomes `open`. An expired deadline is dropped. */
export function buildAcceptance(
  { advisor_id, promised_at = null }: Partial<Acceptance>,
  employeeId: string,
  acceptedAt: string,
): Acceptance {
  return {
    accepted_at: acceptedAt,
    advisor_id: advisor_id ?? employeeId,
    promised_at: isPromisedBefore(promised_at, acceptedAt) ? null : promised_at,
  };
}

/** An estimate is dated at its creation. */
export function getIntakeTime(order: Pick<WorkOrder, 'accepted_at' | 'created_at'>): string {
  return order.accepted_at ?? order.created_at;
}

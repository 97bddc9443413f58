export const DEMO_STATUSES = ['seeding', 'current', 'stale', 'absent'] as const;
export type DemoStatus = (typeof DEMO_STATUSES)[number];

export const DEMO_STATUS_MESSAGES: Record<DemoStatus, string> = {
  seeding: 'The demo shop is being prepared. Signing in works when it is ready.',
  current: 'The demo shop was created today.',
  stale: 'The demo shop is out of date. Recreate it to get today’s orders, shift and bookings.',
  absent: 'This database holds other data, so no demo shop is created in it.',
};

export function canRecreateDemo(status: DemoStatus): boolean {
  return status === 'current' || status === 'stale';
}

import { describe, expect, it } from 'vitest';
import { listActiveIncomingCalls, listCallsToReturn } from './calls';
import type { Call } from './schemas';

function buildCall(time: string, fields: Partial<Call> = {}): Call {
  return {
    id: time,
    direction: 'in',
    phone: '+79001234567',
    status: 'missed',
    started_at: `2027-01-15T${time}:00.000Z`,
    duration_seconds: 0,
    returned_at: null,
    revision: 1,
    ...fields,
  };
}

describe('listCallsToReturn', () => {
  const listIds = (...calls: Call[]) => listCallsToReturn(calls).map((call) => call.id);

  it('lists the last missed call of a number once', () => {
    expect(listIds(buildCall('09:00'), buildCall('10:00'))).toEqual(['10:00']);
  });

  it('omits a number with a later answered call', () => {
    expect(
      listIds(buildCall('09:00'), buildCall('10:00', { direction: 'out', status: 'answered' })),
    ).toEqual([]);
  });

  it('keeps a number after an unanswered outgoing call', () => {
    expect(listIds(buildCall('09:00'), buildCall('10:00', { direction: 'out' }))).toEqual([
      '09:00',
    ]);
  });

  it('omits a number whose last missed call is marked returned', () => {
    expect(
      listIds(buildCall('09:00'), buildCall('10:00', { returned_at: '2027-01-15T11:00:00.000Z' })),
    ).toEqual([]);
  });

  it('omits a hidden number', () => {
    expect(listIds(buildCall('09:00', { phone: null }))).toEqual([]);
  });
});

describe('listActiveIncomingCalls', () => {
  it.each<[string, Partial<Call>, number]>([
    ['09:59', { status: 'ringing' }, 1],
    ['09:57', { status: 'ringing' }, 0],
    ['09:57', { status: 'in_progress' }, 1],
    ['09:59', { status: 'completed' }, 0],
    ['09:59', { status: 'ringing', direction: 'out' }, 0],
  ])('at 10:00 counts a call from %s with %o as %i', (time, fields, expectedCount) => {
    expect(
      listActiveIncomingCalls([buildCall(time, fields)], Date.parse('2027-01-15T10:00:00Z')),
    ).toHaveLength(expectedCount);
  });
});

import { describe, expect, it } from 'vitest';
import { formatTime } from '../common/dateFormat';
import type { BookedSlot } from './bookings';
import { suggestHourlySlots } from './slotSuggestions';

const TIME_ZONE = 'Europe/Moscow';

function getMoscowInstant(time: string) {
  return new Date(`2027-01-15T${time}:00+03:00`).toISOString();
}

function buildBooking(mechanicId: string, startTime: string, endTime: string): BookedSlot {
  return {
    id: mechanicId + startTime,
    mechanic_id: mechanicId,
    bay_id: null,
    status: 'booked',
    start: getMoscowInstant(startTime),
    end: getMoscowInstant(endTime),
  };
}

/** Both mechanics have the default hours, from 09:00 to 19:00. */
function suggestSlots(earliestTime: string, bookings: BookedSlot[] = [], durationMinutes = 60) {
  return suggestHourlySlots(
    { timeZone: TIME_ZONE, workingHours: [], absences: [], bookings },
    {
      durationMinutes,
      earliestStart: Date.parse(getMoscowInstant(earliestTime)),
      mechanicIds: ['mechanic-1', 'mechanic-2'],
      bayIds: [],
    },
  );
}

describe('suggestHourlySlots', () => {
  it('returns one slot per hour when several mechanics are free', () => {
    const startTimes = suggestSlots('15:05').map(({ start }) => formatTime(start, TIME_ZONE));

    expect(startTimes).toEqual(['15:15', '16:00', '17:00', '18:00']);
  });

  it('skips the hours in which every mechanic is booked', () => {
    const slots = suggestSlots('14:00', [
      buildBooking('mechanic-1', '15:00', '17:30'),
      buildBooking('mechanic-2', '14:00', '19:00'),
    ]);

    expect(slots.map(({ start }) => formatTime(start, TIME_ZONE))).toEqual([
      '14:00',
      '17:30',
      '18:00',
    ]);
  });

  it('chooses the free mechanic with the lowest workload', () => {
    const [slot] = suggestSlots('15:00', [buildBooking('mechanic-1', '09:00', '12:00')]);

    expect(slot?.mechanic_id).toBe('mechanic-2');
  });

  it('continues on the next date when the first has no free slot', () => {
    expect(suggestSlots('18:30')[0]?.start).toBe('2027-01-16T06:00:00.000Z');
  });

  it('returns no slot for a duration that exceeds the working day', () => {
    expect(suggestSlots('09:00', [], 11 * 60)).toEqual([]);
  });
});

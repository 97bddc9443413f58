import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

function getPolyfilledOffsets(cases: [timeZone: string, instant: string][]) {
  const scriptPath = path.join(import.meta.dirname, 'printPolyfilledOffsets.mts');
  const nodeArguments = ['--import', 'tsx', scriptPath, JSON.stringify(cases)];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}

describe('tzOffset with the time zone polyfill', () => {
  it('returns the offsets of Russian time zones', () => {
    const offsets = getPolyfilledOffsets([
      ['Europe/Kaliningrad', '2027-01-15'],
      ['Europe/Moscow', '2027-07-15'],
      ['Europe/Saratov', '2027-01-15'],
      ['Asia/Yekaterinburg', '2027-01-15'],
      ['Asia/Barnaul', '2027-01-15'],
      ['Asia/Kamchatka', '2040-01-15'],
    ]);

    expect(offsets).toEqual([120, 180, 240, 300, 420, 720]);
  });

  it('changes the offset at a daylight saving transition', () => {
    const offsets = getPolyfilledOffsets([
      ['Europe/Berlin', '2027-03-28T00:59:59Z'],
      ['Europe/Berlin', '2027-03-28T01:00:00Z'],
    ]);

    expect(offsets).toEqual([60, 120]);
  });
});

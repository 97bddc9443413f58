import { describe, expect, it } from 'vitest';
import {
  compactResults,
  findPreviousResult,
  groupResultsByVisit,
  listVisitResults,
} from './checkHistory';
import type { CheckResult } from './schemas';

const INSPECTION = { order_id: 'order-9', created_at: '2026-09-01' };

function buildResult(month: number, fields: Partial<CheckResult> = {}): CheckResult {
  return {
    name: 'Щётки',
    status: 'passed',
    measurement: null,
    measurement_unit: 'мм',
    order_id: `order-${month}`,
    inspected_at: `2026-0${month}-01`,
    ...fields,
  };
}

describe('compactResults', () => {
  it('keeps the results of the two latest orders', () => {
    const results = [3, 9, 6].map((month) => buildResult(month, { measurement: month }));

    expect(compactResults(results).map((result) => result.measurement)).toEqual([9, 6]);
  });

  it('drops passes without a measurement', () => {
    expect(compactResults([buildResult(3), buildResult(6)])).toEqual([]);
  });

  it('keeps a pass that supersedes a finding', () => {
    const results = [buildResult(3, { status: 'critical' }), buildResult(6)];

    expect(compactResults(results).map((result) => result.status)).toEqual(['passed', 'critical']);
  });

  it('skips an order that left the check unchecked', () => {
    const results = [
      buildResult(3, { status: 'warning' }),
      buildResult(6, { status: 'unchecked' }),
    ];

    expect(compactResults(results).map((result) => result.status)).toEqual(['warning']);
  });
});

describe('groupResultsByVisit', () => {
  const results = [buildResult(3), buildResult(6), buildResult(3, { name: 'Фары' })];

  it('lists each visit once, newest first', () => {
    expect(groupResultsByVisit(results)).toMatchObject([
      { order_id: 'order-6', results: [{ name: 'Щётки' }] },
      { order_id: 'order-3', results: [{ name: 'Щётки' }, { name: 'Фары' }] },
    ]);
  });

  it('is reversed by listVisitResults', () => {
    expect(listVisitResults(groupResultsByVisit(results))).toEqual([
      buildResult(6),
      buildResult(3),
      buildResult(3, { name: 'Фары' }),
    ]);
  });
});

describe('findPreviousResult', () => {
  it('skips the result of the same order', () => {
    const results = [buildResult(9, { measurement: 2 }), buildResult(6, { measurement: 6 })];

    expect(findPreviousResult(results, INSPECTION, { name: 'Щётки' })?.measurement).toBe(6);
  });

  it('skips a later result', () => {
    const inspection = { order_id: 'order-3', created_at: '2026-03-01' };

    expect(findPreviousResult([buildResult(6)], inspection, { name: 'Щётки' })).toBeUndefined();
  });

  it('ignores case and ё in the name', () => {
    expect(findPreviousResult([buildResult(6)], INSPECTION, { name: 'щетки' })?.order_id).toBe(
      'order-6',
    );
  });
});

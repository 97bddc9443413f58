import { describe, expect, it } from 'vitest';
import { calculateDueServices, type PeriodicService, type Visit } from './calculateDueServices';

const OIL_CHANGE = { id: 'oil', name: 'Замена масла', interval_months: 12, interval_km: 10_000 };

function buildVisit(date: string, mileage: number | null, serviceIds: string[] = []): Visit {
  return { intakeDate: date, handoverDate: date, mileage, serviceIds };
}

const JANUARY_VISIT = buildVisit('2027-01-01', 50_000);
const APRIL_OIL_CHANGE = buildVisit('2027-04-11', 55_000, ['oil']);

function findOilChange(visits: Visit[], fields: Partial<PeriodicService> = {}): unknown {
  return calculateDueServices([{ ...OIL_CHANGE, ...fields }], visits)[0];
}

describe('calculateDueServices', () => {
  it('uses the daily mileage when interval_km ends first', () => {
    expect(findOilChange([JANUARY_VISIT, APRIL_OIL_CHANGE])).toMatchObject({
      due_date: '2027-10-28',
      due_mileage: 65_000,
    });
  });

  it('uses interval_months when it ends first', () => {
    expect(findOilChange([JANUARY_VISIT, APRIL_OIL_CHANGE], { interval_months: 6 })).toMatchObject({
      due_date: '2027-10-11',
    });
  });

  it('uses interval_months after a single reading', () => {
    expect(findOilChange([APRIL_OIL_CHANGE])).toMatchObject({
      due_date: '2028-04-11',
      due_mileage: 65_000,
    });
  });

  it('assumes 40 km a day without interval_months and a daily mileage', () => {
    expect(findOilChange([APRIL_OIL_CHANGE], { interval_months: null })).toMatchObject({
      due_date: '2027-12-17',
    });
  });

  it('takes no daily mileage from readings two days apart', () => {
    expect(findOilChange([buildVisit('2027-04-09', 54_000), APRIL_OIL_CHANGE])).toMatchObject({
      due_date: '2028-04-11',
    });
  });

  it('takes no daily mileage from a repeated reading', () => {
    expect(findOilChange([buildVisit('2027-01-01', 55_000), APRIL_OIL_CHANGE])).toMatchObject({
      due_date: '2028-04-11',
    });
  });

  it('counts from a later reading', () => {
    expect(
      findOilChange([JANUARY_VISIT, APRIL_OIL_CHANGE, buildVisit('2027-06-01', 64_000)]),
    ).toMatchObject({ due_date: '2027-06-21' });
  });

  it.each([5_750, 575_000])('ignores the mistyped later reading %i', (mileage) => {
    expect(
      findOilChange([JANUARY_VISIT, APRIL_OIL_CHANGE, buildVisit('2027-06-01', mileage)]),
    ).toMatchObject({ due_date: '2027-10-28' });
  });

  it('ignores a first reading that lacks a digit', () => {
    expect(
      findOilChange([buildVisit('2026-09-23', 4_500), JANUARY_VISIT, APRIL_OIL_CHANGE]),
    ).toMatchObject({ due_date: '2027-10-28' });
  });

  it('uses neither of two contradictory readings', () => {
    expect(findOilChange([JANUARY_VISIT, { ...APRIL_OIL_CHANGE, mileage: 550_000 }])).toMatchObject(
      { due_date: '2028-04-11', due_mileage: null },
    );
  });

  it('dates a service without a mileage by the other readings', () => {
    const visits = [
      JANUARY_VISIT,
      buildVisit('2027-01-21', 51_000),
      { ...APRIL_OIL_CHANGE, mileage: null },
    ];

    expect(findOilChange(visits)).toMatchObject({ due_date: '2027-10-28', due_mileage: null });
  });

  it('counts from the latest handover of the service', () => {
    expect(
      findOilChange([APRIL_OIL_CHANGE, { ...JANUARY_VISIT, serviceIds: ['oil'] }]),
    ).toMatchObject({ performed_date: '2027-04-11' });
  });

  it('omits a service that was not handed over', () => {
    expect(findOilChange([{ ...APRIL_OIL_CHANGE, handoverDate: null }])).toBeUndefined();
  });
});

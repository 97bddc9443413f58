import { describeDueService } from './dueLabels';

const OIL_CHANGE = { due_date: '2027-03-21', due_mileage: 68_400 };

describe('describeDueService', () => {
  it.each([
    { vehicleMileage: null, expectedTone: 'brand' },
    { vehicleMileage: 68_400, expectedTone: 'brand' },
    { vehicleMileage: 68_401, expectedTone: 'error' },
  ])('gives tone $expectedTone at mileage $vehicleMileage', ({ vehicleMileage, expectedTone }) => {
    expect(describeDueService(OIL_CHANGE, vehicleMileage, '2027-01-15').tone).toBe(expectedTone);
  });
});

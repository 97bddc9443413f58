import { describeRecordChange } from './importLabels';

describe('describeRecordChange', () => {
  it('shows a generic label for an unknown unit', () => {
    const change = { row_number: 2, name: 'Изолента', values: { unit: 'roll' } };

    expect(describeRecordChange('items', change)).toBe('Единица: ед.');
  });
});

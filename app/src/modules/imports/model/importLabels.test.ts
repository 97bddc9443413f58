import { describeRecordChange } from './importLabels';

describe('describeRecordChange', () => {
  it('shows the previous value before the new one', () => {
    const change = {
      row_number: 2,
      name: 'Свеча',
      values: { sku: 'B2' },
      previous_values: { sku: 'A1' },
    };

    expect(describeRecordChange('items', change)).toBe('Артикул: A1 → B2');
  });

  it('shows a generic label for an unknown unit', () => {
    const change = { row_number: 2, name: 'Изолента', values: { unit: 'roll' } };

    expect(describeRecordChange('items', change)).toBe('Единица: ед.');
  });
});

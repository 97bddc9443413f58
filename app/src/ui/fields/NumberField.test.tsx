import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { MoneyField } from './NumberField';

function renderMoneyField() {
  const onChange = jest.fn();

  function StatefulField() {
    const [value, setValue] = useState(null);
    onChange.mockImplementation(setValue);
    return <MoneyField label="Сумма" value={value} onChange={onChange} />;
  }
  render(<StatefulField />);

  return { input: screen.getByLabelText('Сумма'), onChange };
}

describe('MoneyField', () => {
  it.each([
    ['1 234,5', 123_450],
    ['1234.5', 123_450],
    ['', null],
    ['12a', NaN],
  ])('reports "%s" as %d', (text, expected) => {
    const { input, onChange } = renderMoneyField();

    fireEvent.changeText(input, text);

    expect(onChange).toHaveBeenLastCalledWith(expected);
  });

  it('keeps a trailing decimal separator while the user types', () => {
    const { input } = renderMoneyField();

    fireEvent.changeText(input, '12,');

    expect(input).toHaveDisplayValue('12,');
  });

  it('groups the digits on blur', () => {
    const { input } = renderMoneyField();

    fireEvent.changeText(input, '15000');
    fireEvent(input, 'blur');

    expect(input).toHaveDisplayValue(/^15\s000$/);
  });

  it('keeps invalid text on blur', () => {
    const { input } = renderMoneyField();

    fireEvent.changeText(input, '12a');
    fireEvent(input, 'blur');

    expect(input).toHaveDisplayValue('12a');
  });
});

import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { DatePicker, TimePicker } from './dateTimePickers';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

function getPickerProps() {
  return jest.mocked(DateTimePickerModal).mock.lastCall[0];
}

describe('DatePicker', () => {
  it.each([0, 23])("returns the device's calendar date at hour %i", (hour) => {
    const onConfirm = jest.fn();
    render(<DatePicker value="2027-01-15" onConfirm={onConfirm} onCancel={jest.fn()} />);

    getPickerProps().onConfirm(new Date(2027, 0, 20, hour, 30));

    expect(onConfirm).toHaveBeenCalledWith('2027-01-20');
  });

  it('allows the whole day of maxDate', () => {
    render(
      <DatePicker
        value="2027-01-15"
        maxDate="2027-01-15"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />,
    );

    expect(getPickerProps().maximumDate).toEqual(new Date(2027, 0, 15, 23, 59, 59));
  });
});

describe('TimePicker', () => {
  it('returns its initial value when confirmed without a change', () => {
    const onConfirm = jest.fn();
    render(<TimePicker value={870} onConfirm={onConfirm} onCancel={jest.fn()} />);

    getPickerProps().onConfirm(getPickerProps().date);

    expect(onConfirm).toHaveBeenCalledWith(870);
  });
});

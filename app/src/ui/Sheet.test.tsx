import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Profiler, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NumberField } from './fields/NumberField';
import { Sheet } from './Sheet';

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the field's state outside the portal and accepts only numbers. */
function MileageSheet({ onFieldRender = noop }) {
  const [mileage, setMileage] = useState(null);

  return (
    <Sheet title="Приёмка" onClose={noop}>
      <Profiler id="field" onRender={onFieldRender}>
        <NumberField
          label="Пробег"
          value={mileage}
          onChange={(value) => !Number.isNaN(value) && setMileage(value)}
        />
      </Profiler>
    </Sheet>
  );
}

function findField() {
  return screen.findByLabelText('Пробег', {}, { timeout: 30_000 });
}

// The gesture handler's ScrollView sets its state from a timer, which `act` cannot enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

describe('Sheet', () => {
  it('disappears when it is unmounted before its opening animation', async () => {
    render(<MileageSheet />, { wrapper: Providers });
    await findField();

    screen.rerender(<></>);

    expect(screen.queryByText('Приёмка')).not.toBeOnTheScreen();
  });

  it('never gives an input its previous value after a keystroke', async () => {
    const onFieldRender = jest.fn();
    render(<MileageSheet onFieldRender={onFieldRender} />, { wrapper: Providers });
    const field = await findField();
    const renderedValues = new Set();
    onFieldRender.mockImplementation(() => renderedValues.add(field.props.value));

    fireEvent.changeText(field, '5');

    expect([...renderedValues]).toEqual(['5']);
  });

  it('restores the value of an input whose owner rejects the typed text', async () => {
    render(<MileageSheet />, { wrapper: Providers });
    const field = await findField();

    fireEvent.changeText(field, 'км');

    expect(field).toHaveDisplayValue('');
  });
});

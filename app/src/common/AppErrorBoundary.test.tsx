import { render, screen, userEvent } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Text } from 'react-native';
import { DeviceContext } from '../device/DeviceContext';
import { AppErrorBoundary } from './AppErrorBoundary';

const renderError = new Error('Rendering failed');

function renderFailingScreen() {
  const recordError = jest.fn();
  const Screen = jest.fn(() => {
    throw renderError;
  });
  render(
    <DeviceContext value={{ recordError }}>
      <AppErrorBoundary>
        <Screen />
      </AppErrorBoundary>
    </DeviceContext>,
  );
  return { recordError, Screen };
}

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(noop));

describe('AppErrorBoundary', () => {
  it('reports a rendering error', () => {
    expect(renderFailingScreen().recordError).toHaveBeenCalledWith(renderError);
  });

  it('mounts its children again after a press on the recovery button', async () => {
    renderFailingScreen().Screen.mockImplementation(() => <Text>Доска</Text>);

    await userEvent.press(screen.getByText('Продолжить работу'));

    expect(screen.getByText('Доска')).toBeOnTheScreen();
  });
});

import { NavigationContainer } from '@react-navigation/native';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { useInterruptionLock } from '../../../stores/interruptionStore';
import { ProcedureBanner } from './ProcedureBanner';

jest.mock('../hooks/usePendingProcedures', () => ({
  usePendingProcedures: () => [{ id: 'intake', title: 'Приёмка автомобиля', required_version: 1 }],
}));
jest.useFakeTimers();

function runPendingTimers() {
  return act(() => jest.runOnlyPendingTimersAsync());
}

async function renderBanner() {
  render(<ProcedureBanner />, { wrapper: NavigationContainer });
  await runPendingTimers();
}

describe('ProcedureBanner', () => {
  it('stays hidden while an interruption lock is held', async () => {
    renderHook(() => useInterruptionLock());

    await renderBanner();

    expect(screen.queryByText('Приёмка автомобиля')).toBeNull();
  });

  it('appears after the lock is released', async () => {
    const lock = renderHook(() => useInterruptionLock());
    await renderBanner();

    lock.unmount();
    await runPendingTimers();

    expect(screen.getByText('Приёмка автомобиля')).toBeOnTheScreen();
  });
});

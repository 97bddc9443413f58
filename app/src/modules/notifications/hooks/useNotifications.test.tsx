import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { useToastStore } from '../../../stores/toastStore';
import { useNotifications } from './useNotifications';

jest.mock('../../../sync/useCache', () => ({
  useRows: () => [{ id: 'notification-1', is_read: true, screen_path: 'parts/1' }],
}));
jest.mock('../../../sync/useEnqueueOperation');

const LINKING = {
  prefixes: [],
  getInitialURL: () => null,
  config: { screens: { Notifications: 'notifications' } },
};

function NavigationWrapper({ children }: { children: ReactNode }) {
  return <NavigationContainer linking={LINKING}>{children}</NavigationContainer>;
}

describe('useNotifications', () => {
  it('asks for an app update when screen_path matches no screen', () => {
    const { result } = renderHook(useNotifications, { wrapper: NavigationWrapper });
    const { notifications, openNotification } = result.current;

    act(() => notifications.forEach(openNotification));

    expect(useToastStore.getState().toasts).toMatchObject([
      { message: 'Чтобы открыть подробности, обновите приложение' },
    ]);
  });
});

import type { Notification, NotificationKind } from '@domkrat/core/notifications/schemas';
import { render, screen } from '@testing-library/react-native';
import { NotificationCard } from './NotificationCard';

jest.mock('../../../common/useNow', () => ({ useDateTimeFormatter: () => String }));

describe('NotificationCard', () => {
  it('renders the title and the body of a notification of an unknown kind', () => {
    const notification: Notification = {
      id: 'notification-1',
      kind: 'unknown_kind' as NotificationKind,
      title: 'Запчасти пришли',
      body: 'Заказ № 12',
      screen_path: 'parts/1',
      is_read: false,
      created_at: '2027-01-15T09:00:00.000Z',
      revision: 1,
    };

    render(<NotificationCard notification={notification} onPress={jest.fn()} />);

    expect(screen.getByText('Запчасти пришли')).toBeOnTheScreen();
    expect(screen.getByText('Заказ № 12')).toBeOnTheScreen();
  });
});

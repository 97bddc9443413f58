import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { compareByStart, isActiveBooking } from '@domkrat/core/schedule/bookings';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
import { FigureTile, Row, Section } from '../../../ui';
import { OrderRow } from '../../orders/components/OrderRow';
import { BookingListSection } from '../../schedule/components/BookingListSection';

/** The employee's unfinished orders and upcoming bookings. The cache holds all of both. */
export function OpenWorkSections({ employeeId }: { employeeId: string }): ReactNode {
  const now = useNow();
  const orders = useRows('work_orders')
    .filter((order) => !isOrderFinished(order))
    .filter((order) => order.lines.some((line) => line.mechanic_id === employeeId));
  const bookings = useRows('bookings')
    .filter((booking) => booking.mechanic_id === employeeId)
    .filter((booking) => isActiveBooking(booking) && Date.parse(booking.end) > now)
    .sort(compareByStart);

  return (
    <>
      <Row align="stretch">
        <FigureTile label="Открытые заказы" value={String(orders.length)} />
        <FigureTile label="Будущие записи" value={String(bookings.length)} />
      </Row>
      {orders.length > 0 && (
        <Section title="Заказы">
          {sortBy(orders, ['created_at']).map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
        </Section>
      )}
      <BookingListSection bookings={bookings} emptyText="Будущих записей нет" />
    </>
  );
}

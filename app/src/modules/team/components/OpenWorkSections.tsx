import type { ReactNode } from 'react';
import { FigureTile, Row, Section } from '../../../ui';
import { OrderRow } from '../../orders/components/OrderRow';
import { BookingListSection } from '../../schedule/components/BookingListSection';
import { useOpenWork } from '../hooks/useOpenWork';

export function OpenWorkSections({ employeeId }: { employeeId: string }): ReactNode {
  const { orders, bookings } = useOpenWork(employeeId);

  return (
    <>
      <Row align="stretch">
        <FigureTile label="Открытые заказы" value={String(orders.length)} />
        <FigureTile label="Будущие записи" value={String(bookings.length)} />
      </Row>
      {orders.length > 0 && (
        <Section title="Заказы">
          {orders.map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
        </Section>
      )}
      <BookingListSection bookings={bookings} emptyText="Будущих записей нет" />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, ListCard, QueryContent, Section } from '../../../ui';
import { useShiftPayments } from '../hooks/useShiftQueries';
import { ShiftPaymentRow } from './ShiftPaymentRow';

const RECENT_PAYMENT_COUNT = 5;

export function ShiftPaymentsSection({ shiftId }: { shiftId: string }): ReactNode {
  const navigation = useNavigation();
  const list = useShiftPayments(shiftId);
  if (list.rows?.length === 0) {
    return null;
  }

  const action = (list.rows?.length ?? 0) > RECENT_PAYMENT_COUNT && (
    <Button
      label="Все оплаты"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('ShiftPayments', { shiftId })}
    />
  );

  return (
    <Section title="Оплаты" action={action}>
      <QueryContent query={{ ...list, data: list.rows }}>
        {(payments) => (
          <ListCard>
            {payments.slice(0, RECENT_PAYMENT_COUNT).map((payment) => (
              <ShiftPaymentRow key={payment.id} payment={payment} />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}

import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { ListCard, PagedList, StackScreen, StateMessage } from '../../../ui';
import { ShiftPaymentRow } from '../components/ShiftPaymentRow';
import { useShiftPayments, useShiftQuery } from '../hooks/useShiftQueries';
import { formatShiftNumber } from '../model/shiftLabels';

export function ShiftPaymentsScreen(): ReactNode {
  const { shiftId } = useRouteParams('ShiftPayments');
  const shift = useShiftQuery(shiftId).data;
  const list = useShiftPayments(shiftId);

  return (
    <StackScreen title="Оплаты" subtitle={shift && formatShiftNumber(shift)}>
      <PagedList
        list={list}
        renderRow={(payment) => (
          <ListCard>
            <ShiftPaymentRow payment={payment} />
          </ListCard>
        )}
        emptyState={
          <StateMessage
            icon={ReceiptIcon}
            title="Оплат не было"
            hint="Здесь появятся оплаты и возвраты этой смены."
          />
        }
      />
    </StackScreen>
  );
}

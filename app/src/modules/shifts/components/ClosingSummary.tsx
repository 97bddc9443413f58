import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { CashShift } from '@domkrat/core/shifts/schemas';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { Card, ValueRow } from '../../../ui';
import { CashDifferenceNotice } from './CashDifferenceNotice';

export function ClosingSummary({ shift }: { shift: CashShift }): ReactNode {
  const formatInstant = useDateTimeFormatter();
  const { opened_at, closed_at, counted_cash, cash_difference, z_ref } = shift;

  return (
    <>
      {typeof cash_difference === 'number' && <CashDifferenceNotice difference={cash_difference} />}
      <Card>
        {typeof counted_cash === 'number' && (
          <ValueRow label="По пересчёту" value={formatMoney(counted_cash)} />
        )}
        <ValueRow label="Открыта" value={formatInstant(opened_at)} />
        {!!closed_at && <ValueRow label="Закрыта" value={formatInstant(closed_at)} />}
        <ValueRow
          label="Z-отчёт на кассе"
          value={z_ref ? `ФД № ${z_ref}` : 'Не снят'}
          valueColor={z_ref ? 'success' : 'warning'}
        />
      </Card>
    </>
  );
}

import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { CashShift } from '@domkrat/core/shifts/schemas';
import { getZReportNumbers } from '@domkrat/core/shifts/zReport';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { Card, ValueRow } from '../../../ui';
import { CashDifferenceNotice } from './CashDifferenceNotice';

export function ClosingSummary({ shift }: { shift: CashShift }): ReactNode {
  const formatInstant = useDateTimeFormatter();
  const { opened_at, closed_at, counted_cash, cash_difference } = shift;
  const { closingNumber, interimNumbers } = getZReportNumbers(shift);
  const missingReportLabel = shift.z_report?.status === 'pending' ? 'Снимается…' : 'Не снят';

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
          value={closingNumber ? `ФД № ${closingNumber}` : missingReportLabel}
          valueColor={closingNumber ? 'success' : 'warning'}
        />
        {interimNumbers.length > 0 && (
          <ValueRow label="Промежуточные отчёты" value={`ФД № ${interimNumbers.join(', ')}`} />
        )}
      </Card>
    </>
  );
}

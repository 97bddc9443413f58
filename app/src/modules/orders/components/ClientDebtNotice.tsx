import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui';
import { useClientDebt } from '../hooks/useClientDebt';

export function ClientDebtNotice({ clientId }: { clientId: string | null | undefined }): ReactNode {
  const { amount, overdueAmount } = useClientDebt(clientId);
  if (amount === 0) {
    return null;
  }

  return (
    <Notice
      tone={overdueAmount > 0 ? 'error' : 'warning'}
      title="Прошлый долг"
      value={formatMoney(amount)}
      message={overdueAmount > 0 ? `Просрочено ${formatMoney(overdueAmount)}` : undefined}
    />
  );
}

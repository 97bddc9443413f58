import { formatDate } from '@domkrat/core/common/dateFormat';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Notice } from '../../../../ui';
import type { PaymentForm } from '../../hooks/usePaymentForm';
import { previewHandover } from '../../model/paymentPreview';

/** States what the client's advance and payment term do to this handover. */
export function ClientTermsNotice({ form: { state, values } }: { form: PaymentForm }): ReactNode {
  const { advanceAmount, debtAmount, deferredUntil } = previewHandover(state, values);
  const sentences = compact([
    advanceAmount > 0 && `Из аванса зачтётся ${formatMoney(advanceAmount)}.`,
    deferredUntil &&
      `${formatMoney(debtAmount)} клиент оплатит с отсрочкой до ${formatDate(deferredUntil, state.today)}.`,
  ]);

  return sentences.length > 0 && <Notice tone="brand" message={sentences.join(' ')} />;
}

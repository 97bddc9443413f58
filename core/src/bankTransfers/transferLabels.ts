import type { BankTransferKind, BankTransferSummary } from './schemas';

const TRANSFER_TITLES: Record<BankTransferKind, [title: string, reversalTitle: string]> = {
  incoming: ['Перевод', 'Отмена перевода'],
  repayment: ['Возврат аванса', 'Отмена возврата аванса'],
  opening: ['Аванс на начало учёта', 'Отмена начального аванса'],
};

export function formatTransferTitle({
  kind,
  number,
  reversed_transfer_id,
}: Pick<BankTransferSummary, 'kind' | 'number' | 'reversed_transfer_id'>): string {
  // The app can receive a kind from a newer server.
  const [title, reversalTitle] = TRANSFER_TITLES[kind in TRANSFER_TITLES ? kind : 'incoming'];
  const numberText = number === '' ? '' : ` №\u00a0${number}`;

  return (reversed_transfer_id ? reversalTitle : title) + numberText;
}

import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { PagedList, SegmentedControl, StackScreen, StateMessage, Text } from '../../../ui';
import { UnmatchedReceiptCard } from '../components/UnmatchedReceiptCard';
import { useUnmatchedReceipts } from '../hooks/useUnmatchedReceipts';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Ждут решения' },
  { value: 'dismissed', label: 'Скрытые' },
] as const;

const EMPTY_TEXTS = {
  open: {
    title: 'У всех чеков есть оплаты',
    hint: 'Здесь появится чек, который касса пробила, а «Домкрат» о нём не знает.',
  },
  dismissed: { title: 'Скрытых чеков нет', hint: 'Сюда попадают чеки, которым не нужна оплата.' },
};

export function UnmatchedReceiptsScreen(): ReactNode {
  const [status, setStatus] = useState<keyof typeof EMPTY_TEXTS>('open');
  const list = useUnmatchedReceipts(status);

  return (
    <StackScreen title="Чеки без оплаты" subtitle="Есть на кассе, нет в заказах">
      <PagedList
        list={list}
        header={
          <>
            <SegmentedControl
              variant="chips"
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
            {status === 'open' && !!list.rows?.length && (
              <Text variant="detail" color="secondary">
                Внесите пропавшую оплату в заказ ещё раз и привяжите к ней чек здесь. Второй чек на
                ту же сумму касса без вас не пробьёт.
              </Text>
            )}
          </>
        }
        // The key stops a recycled row from keeping another receipt's open sheet.
        renderRow={(receipt) => <UnmatchedReceiptCard key={receipt.id} receipt={receipt} />}
        emptyState={<StateMessage icon={CheckCircleIcon} tone="success" {...EMPTY_TEXTS[status]} />}
      />
    </StackScreen>
  );
}

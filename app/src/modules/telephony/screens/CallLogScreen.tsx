import { listCallsToReturn, sortCalls } from '@domkrat/core/telephony/calls';
import type { Call } from '@domkrat/core/telephony/schemas';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useState, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { ChipGroup, StackScreen, StateMessage, VirtualList, type Option } from '../../../ui';
import { CallerSheet } from '../components/CallerSheet';
import { CallRow } from '../components/CallRow';

type CallFilter = 'all' | 'to_return';

function EmptyLogMessage(): ReactNode {
  const isConfigured = useRows('integrations').some(({ kind }) => kind === 'telephony');

  return isConfigured ? (
    <StateMessage
      icon={PhoneIcon}
      title="Звонков не было"
      hint="Здесь появятся звонки на номер автосервиса."
    />
  ) : (
    <StateMessage
      icon={PhoneIcon}
      title="Телефония не подключена"
      hint="Вашу АТС подключит поддержка «Домкрата»."
    />
  );
}

export function CallLogScreen(): ReactNode {
  const calls = useRows('calls');
  const callsToReturn = listCallsToReturn(calls);
  const [filter, setFilter] = useState<CallFilter>(callsToReturn.length > 0 ? 'to_return' : 'all');
  const [selectedCall, setSelectedCall] = useState<Call | null>(null);

  const filterOptions: Option<CallFilter>[] = [
    { value: 'all', label: 'Все' },
    { value: 'to_return', label: `Перезвонить ${callsToReturn.length}` },
  ];

  return (
    <StackScreen title="Звонки" subtitle="За последние 30 дней">
      <ChipGroup layout="strip" options={filterOptions} value={filter} onChange={setFilter} />
      <VirtualList
        rows={filter === 'all' ? sortCalls(calls) : callsToReturn}
        renderRow={(call) => (
          <CallRow
            call={call}
            needsReturn={callsToReturn.includes(call)}
            onPress={() => setSelectedCall(call)}
          />
        )}
        emptyState={
          calls.length === 0 ? (
            <EmptyLogMessage />
          ) : (
            <StateMessage
              icon={CheckCircleIcon}
              tone="success"
              title="Всем перезвонили"
              hint="Новые пропущенные появятся здесь и на главной."
            />
          )
        }
      />
      {selectedCall && <CallerSheet call={selectedCall} onClose={() => setSelectedCall(null)} />}
    </StackScreen>
  );
}

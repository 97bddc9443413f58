import type { Call } from '@domkrat/core/telephony/schemas';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Sheet, Text } from '../../../ui';
import { findCaller, formatCallerPhone } from '../model/callers';
import { CallerActions } from './CallerActions';
import { CallerVehicles } from './CallerVehicles';

interface Props {
  call: Call;
  onClose: () => void;
}

export function CallerSheet({ call, onClose }: Props): ReactNode {
  const client = findCaller(useRows('clients'), call);

  return (
    <Sheet
      title={client?.name ?? formatCallerPhone(call)}
      footer={<CallerActions phone={call.phone} client={client} onNavigate={onClose} />}
      onClose={onClose}
    >
      <Text color="secondary">
        {client ? formatCallerPhone(call) : 'Такого клиента нет в базе.'}
      </Text>
      {client && <CallerVehicles clientId={client.id} onNavigate={onClose} />}
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Sheet, Text } from '../../../ui';
import { findCaller, formatCallerPhone } from '../model/callers';
import { CallerActions } from './CallerActions';
import { CallerVehicles } from './CallerVehicles';

interface Props {
  phone: string | null;
  onClose: () => void;
}

export function CallerSheet({ phone, onClose }: Props): ReactNode {
  const client = findCaller(useRows('clients'), phone);

  return (
    <Sheet
      title={client?.name ?? formatCallerPhone(phone)}
      footer={<CallerActions phone={phone} client={client} onNavigate={onClose} />}
      onClose={onClose}
    >
      <Text color="secondary">
        {client ? formatCallerPhone(phone) : 'Такого клиента нет в базе.'}
      </Text>
      {client && <CallerVehicles clientId={client.id} onNavigate={onClose} />}
    </Sheet>
  );
}

import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useState, type ReactNode } from 'react';
import { Button, ChipGroup, FigureCard } from '../../../../ui';
import { useClientDebt } from '../../../orders/hooks/useClientDebt';
import { ClientBookingsSection } from '../../../schedule/components/ClientBookingsSection';
import { ClientNotices } from '../ClientNotices';
import { OrderHistoryList } from '../OrderHistoryList';
import { BalanceTab } from './BalanceTab';
import { VehiclesTab } from './VehiclesTab';

const TABS = [
  { value: 'balance', label: 'Расчёты' },
  { value: 'vehicles', label: 'Автомобили' },
  { value: 'orders', label: 'Заказы' },
] as const;

interface Props {
  client: Client;
  vehicles: Vehicle[];
  newOrderAction: { label: string; onPress: () => void } | false;
}

export function CompanyCard({ client, vehicles, newOrderAction }: Props): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('balance');
  const { amount, overdueAmount } = useClientDebt(client.id);

  const header = (
    <>
      <ClientNotices client={client} />
      <FigureCard
        label="Долг"
        value={formatMoney(amount)}
        caption={overdueAmount > 0 ? `Просрочено ${formatMoney(overdueAmount)}` : undefined}
        captionColor="error"
      />
      <ChipGroup layout="wrap" options={TABS} value={tab} onChange={setTab} />
    </>
  );

  if (tab === 'balance') {
    return <BalanceTab client={client} header={header} />;
  }
  if (tab === 'vehicles') {
    return <VehiclesTab clientId={client.id} vehicles={vehicles} header={header} />;
  }
  return (
    <OrderHistoryList
      field="client_id"
      id={client.id}
      header={
        <>
          {header}
          <ClientBookingsSection clientId={client.id} />
          {newOrderAction && <Button {...newOrderAction} variant="outlined" />}
        </>
      }
    />
  );
}

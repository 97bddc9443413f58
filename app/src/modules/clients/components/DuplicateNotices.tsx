import { listClientPhones } from '@domkrat/core/clients/clientFields';
import { normalizePlate } from '@domkrat/core/clients/plates';
import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { normalizePhone } from '@domkrat/core/common/phone';
import { sortBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { Button, Notice } from '../../../ui';
import { usePreparedRows } from '../hooks/useClientDirectory';
import { formatVehicleName } from '../model/clientLabels';

interface Props<Row> {
  /** The text of the field, as typed. */
  text: string;
  /** The record that the form creates or edits. */
  ownId?: string;
  actionLabel: string;
  onSelect: (duplicate: Row) => void;
}

/** Offers the existing client who has the typed phone. */
export function DuplicatePhoneNotice({
  text,
  ownId,
  actionLabel,
  onSelect,
}: Props<Client>): ReactNode {
  const clients = usePreparedRows('clients');
  const phone = normalizePhone(text);
  const duplicate = useMemo(
    () =>
      phone &&
      sortBy(
        clients.filter((client) => listClientPhones(client).includes(phone) && client.id !== ownId),
        ['archived'],
      )[0],
    [clients, phone, ownId],
  );

  if (!duplicate) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      message={`С этим телефоном уже есть клиент${duplicate.archived ? ' в архиве' : ''}: ${duplicate.name}.`}
    >
      <Button
        label={actionLabel}
        variant="outlined"
        size="small"
        onPress={() => onSelect(duplicate)}
      />
    </Notice>
  );
}

/** Offers the existing vehicle that has the typed plate. */
export function DuplicatePlateNotice({
  text,
  ownId,
  actionLabel,
  onSelect,
}: Props<Vehicle>): ReactNode {
  const vehicles = usePreparedRows('vehicles');
  const { plate } = normalizePlate(text);
  const duplicate = useMemo(
    () =>
      vehicles.find(
        (vehicle) =>
          plate !== '' && vehicle.plate === plate && vehicle.id !== ownId && !vehicle.archived,
      ),
    [vehicles, plate, ownId],
  );
  const owner = useRow('clients', duplicate?.client_id);

  if (!duplicate || !owner) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      message={`С этим номером уже есть ${formatVehicleName(duplicate)}, владелец ${owner.name}.`}
    >
      <Button
        label={actionLabel}
        variant="outlined"
        size="small"
        onPress={() => onSelect(duplicate)}
      />
    </Notice>
  );
}

import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useDialler } from '../../../device/useDialler';
import { useRow } from '../../../sync/useCache';
import { CallButton, IconButton } from '../../../ui';
import { useOrderContacts } from '../hooks/useOrderContacts';

/** Calls the order's client. A phone that the employee may not see is requested for the call. */
export function OrderCallButton({
  order,
}: {
  order: Pick<WorkOrder, 'id' | 'status' | 'client_id'>;
}): ReactNode {
  const client = useRow('clients', order.client_id);
  const { canRequestContacts, requestContacts, isRequesting } = useOrderContacts(order);
  const openDialler = useDialler();

  async function callClient(): Promise<void> {
    const contacts = await requestContacts('call');
    if (contacts?.phone) {
      await openDialler(contacts.phone);
    }
  }

  if (client?.phone) {
    return <CallButton phone={client.phone} />;
  }
  if (!client?.phone_suffix || !canRequestContacts) {
    return null;
  }
  return (
    <IconButton
      icon={PhoneIcon}
      tone="brand"
      label="Позвонить"
      isDisabled={isRequesting}
      onPress={callClient}
    />
  );
}

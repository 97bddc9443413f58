import type { Client } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { IconButton } from '../../../ui';
import { useCachedInboundMessages } from '../../messages/hooks/useCachedInboundMessages';
import { listUnreadMessages } from '../../messages/model/unreadMessages';

export function ConversationButton({
  client,
  orderId,
}: {
  client: Client;
  orderId: string;
}): ReactNode {
  const navigation = useNavigation();
  const canRead = useHasPermission('clients.view_contacts');
  const unreadCount = listUnreadMessages(useCachedInboundMessages(client)).length;

  return (
    canRead && (
      <IconButton
        icon={ChatCircleTextIcon}
        tone="brand"
        label="Переписка"
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('ClientMessages', { clientId: client.id, orderId })}
      />
    )
  );
}

import type { Client } from '@domkrat/core/clients/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactNode } from 'react';
import type { RouteParams } from '../../../navigation/routeParams';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Row } from '../../../ui';

interface Props {
  phone: string | null;
  client: Client | undefined;
  onNavigate: () => void;
}

export function CallerActions({ phone, client, onNavigate }: Props): ReactNode {
  const navigation = useNavigation();
  const canCreateClient = useHasPermission(['clients.edit', 'orders.edit']);
  const canBook = useHasPermission('schedule.edit');
  const callerParams = client ? { clientId: client.id } : { phone: phone ?? undefined };

  // A call can arrive over a form of the same kind, whose input `navigate` would replace.
  function pushScreen(name: keyof RouteParams): void {
    onNavigate();
    navigation.dispatch(StackActions.push(name, callerParams));
  }

  return (
    <Row>
      {client && (
        <Button
          fill
          label="Клиент"
          accessibilityLabel="Открыть клиента"
          variant="outlined"
          size="small"
          icon={UserIcon}
          onPress={() => pushScreen('ClientCard')}
        />
      )}
      {!client && canCreateClient && (
        <Button
          fill
          label="Новый клиент"
          variant="outlined"
          size="small"
          icon={UserPlusIcon}
          onPress={() => pushScreen('ClientForm')}
        />
      )}
      {canBook && (
        <Button
          fill
          label="Записать"
          size="small"
          icon={CalendarPlusIcon}
          onPress={() => pushScreen('BookingForm')}
        />
      )}
    </Row>
  );
}

import type { TyreSet } from '@domkrat/core/tyreStorage/schemas';
import { useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission } from '../../../sync/useCache';
import { ActionMenu, Button, QueryContent, ScrollContent, StackScreen } from '../../../ui';
import { ClientDebtNotice } from '../../orders/components/ClientDebtNotice';
import { formatSetNumber } from '../../tyreSets/model/tyreSetLabels';
import { StorageDocumentButtons } from '../components/StorageDocumentButtons';
import { StorageTermsCard } from '../components/StorageTermsCard';
import { TyreSetDetails } from '../components/TyreSetDetails';
import { useTyreSet } from '../hooks/useTyreSet';
import { useTyreSetStatusChange } from '../hooks/useTyreSetWrites';

function TyreSetContent({ tyreSet }: { tyreSet: TyreSet }): ReactNode {
  const navigation = useNavigation();
  const canEdit = useHasPermission('orders.edit');
  const changeStatus = useTyreSetStatusChange(tyreSet);
  const isStored = tyreSet.status === 'stored';

  const actions = [
    {
      label: 'Изменить данные',
      icon: PencilSimpleIcon,
      onPress: () => navigation.navigate('TyreSetForm', { tyreSetId: tyreSet.id }),
    },
    {
      label: 'Отменить приём',
      icon: XCircleIcon,
      isDestructive: true,
      onPress: () => changeStatus('cancelled'),
    },
  ];
  const statusButton = isStored ? (
    <Button label="Выдать клиенту" size="large" onPress={() => changeStatus('released')} />
  ) : (
    <Button
      label={tyreSet.status === 'released' ? 'Отменить выдачу' : 'Вернуть на хранение'}
      variant="outlined"
      size="large"
      onPress={() => changeStatus('stored')}
    />
  );

  return (
    <StackScreen
      title={`Комплект ${formatSetNumber(tyreSet)}`}
      subtitle="Хранение шин"
      actions={canEdit && isStored && <ActionMenu actions={actions} />}
      footer={
        <>
          <StorageDocumentButtons tyreSet={tyreSet} />
          {canEdit && statusButton}
        </>
      }
    >
      <ScrollContent>
        <StorageTermsCard tyreSet={tyreSet} canEdit={canEdit} />
        {isStored && <ClientDebtNotice clientId={tyreSet.client_id} />}
        <TyreSetDetails tyreSet={tyreSet} />
      </ScrollContent>
    </StackScreen>
  );
}

export function TyreSetScreen(): ReactNode {
  const { tyreSet, query } = useTyreSet(useRouteParams('TyreSet').tyreSetId);

  return tyreSet ? (
    <TyreSetContent tyreSet={tyreSet} />
  ) : (
    <StackScreen title="Комплект шин">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}

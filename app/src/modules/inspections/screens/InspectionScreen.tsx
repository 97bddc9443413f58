import { joinDetails } from '@domkrat/core/common/joinDetails';
import { isUnchecked } from '@domkrat/core/inspections/checks';
import { formatProgress, groupBySection } from '@domkrat/core/inspections/report';
import type { Inspection } from '@domkrat/core/inspections/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRouteParams } from '../../../navigation/routeParams';
import { usePermissions, useRow } from '../../../sync/useCache';
import { SCREEN_PADDING } from '../../../theme';
import {
  ActionMenu,
  Button,
  ListCard,
  MissingRecordScreen,
  QueryContent,
  ScrollContent,
  Section,
  StackScreen,
} from '../../../ui';
import { formatVehicleNameOrPlate } from '../../clients/model/clientLabels';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { useOrder } from '../../orders/hooks/useOrder';
import { CheckRow } from '../components/CheckRow';
import { InspectionFooter } from '../components/InspectionFooter';
import { StatusSummary } from '../components/StatusSummary';
import { useInspectionActions } from '../hooks/useInspectionActions';
import { useInspection } from '../hooks/useInspectionQueries';
import { usePreviousResultFormatter } from '../hooks/usePreviousResultFormatter';

function Checklist({ inspection, order }: { inspection: Inspection; order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const vehicle = useRow('vehicles', order.vehicle_id);
  const formatPreviousResult = usePreviousResultFormatter(inspection, order.vehicle_id);
  const { passRemaining, removeAndExit } = useInspectionActions(inspection);
  const { name, checks } = inspection;

  const permissions = usePermissions();
  const canEditOrder = useCanEditLines(order);
  // After the handover, only a manager corrects a result.
  const canEdit =
    canEditOrder || (permissions.has('orders.edit') && permissions.has('orders.manage'));

  const actions = [
    canEdit &&
      checks.some(isUnchecked) && {
        label: 'Всё остальное в норме',
        icon: ChecksIcon,
        onPress: () => passRemaining(checks),
      },
    {
      label: 'Открыть заказ',
      icon: FileTextIcon,
      onPress: () => navigation.navigate('Order', { orderId: order.id }, { pop: true }),
    },
    canEditOrder && {
      label: 'Удалить осмотр',
      icon: TrashIcon,
      isDestructive: true,
      onPress: removeAndExit,
    },
  ];

  return (
    <StackScreen
      title={name}
      subtitle={joinDetails([vehicle && formatVehicleNameOrPlate(vehicle), formatProgress(checks)])}
      actions={<ActionMenu actions={actions} />}
      footer={<InspectionFooter inspection={inspection} order={order} />}
    >
      <View style={styles.summary}>
        <StatusSummary checks={checks} />
      </View>
      <ScrollContent>
        {groupBySection(checks).map((section) => {
          const hasUnchecked = section.checks.some(isUnchecked);
          const label = hasUnchecked ? 'Остальное в норме' : 'Проверено';
          const passButton = canEdit && (
            <Button
              label={label}
              accessibilityLabel={`${label}: ${section.name}`}
              variant="text"
              size="small"
              isDisabled={!hasUnchecked}
              onPress={() => passRemaining(section.checks)}
            />
          );

          return (
            <Section key={section.name} title={section.name} action={passButton}>
              <ListCard>
                {section.checks.map((check) => (
                  <CheckRow
                    key={check.id}
                    inspection={inspection}
                    check={check}
                    previousResultText={formatPreviousResult(check)}
                    canEdit={canEdit}
                    canRecommend={canEditOrder}
                  />
                ))}
              </ListCard>
            </Section>
          );
        })}
      </ScrollContent>
    </StackScreen>
  );
}

function LoadingScreen({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <StackScreen title="Осмотр">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}

function InspectionContent({ inspection }: { inspection: Inspection }): ReactNode {
  const { order, query } = useOrder(inspection.order_id);
  return order ? (
    <Checklist inspection={inspection} order={order} />
  ) : (
    <LoadingScreen query={query} />
  );
}

export function InspectionScreen(): ReactNode {
  const { inspection, query } = useInspection(useRouteParams('Inspection').inspectionId);

  if (!inspection) {
    return <LoadingScreen query={query} />;
  }
  return inspection.is_removed ? (
    <MissingRecordScreen title="Осмотр" />
  ) : (
    <InspectionContent inspection={inspection} />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 },
});

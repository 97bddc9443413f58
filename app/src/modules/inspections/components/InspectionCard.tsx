import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatProgress } from '@domkrat/core/inspections/report';
import type { InspectionSummary } from '@domkrat/core/inspections/schemas';
import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { Card, Column, Icon, Row, Text } from '../../../ui';
import { StatusSummary } from './StatusSummary';

export function InspectionCard({ inspection }: { inspection: InspectionSummary }): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const { id, name, created_at, checks } = inspection;

  return (
    <Card gap={10} onPress={() => navigation.navigate('Inspection', { inspectionId: id })}>
      <Row>
        <Column fill gap={2}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails([formatDateTime(created_at), formatProgress(checks)])}
          </Text>
        </Column>
        <Icon icon={CaretRightIcon} size={18} color="secondary" />
      </Row>
      <StatusSummary checks={checks} />
    </Card>
  );
}

import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRows } from '../../../sync/useCache';
import { Chip, Row, Section, Text } from '../../../ui';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { useOrderInspections } from '../hooks/useInspectionQueries';
import { useStartInspection } from '../hooks/useStartInspection';
import { InspectionCard } from './InspectionCard';
import { RestartInspectionSheet } from './RestartInspectionSheet';

function OrderInspections({ order }: { order: WorkOrder }): ReactNode {
  const inspections = useOrderInspections(order);
  const startInspection = useStartInspection(order.id);
  // The shortest names come first, so that more chips are visible without scrolling.
  const templates = sortBy(useRows('inspection_templates'), [({ name }) => name.length, 'name']);
  const unusedTemplates = templates.filter(
    ({ id, archived }) => !archived && !inspections.some(({ template_id }) => template_id === id),
  );
  const canStart =
    useCanEditLines(order) && order.vehicle_id !== null && unusedTemplates.length > 0;

  const startChips = (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row style={styles.chips}>
        {unusedTemplates.map((template) => (
          <Chip
            key={template.id}
            label={`+ ${template.name}`}
            onPress={() => startInspection(template)}
          />
        ))}
      </Row>
    </ScrollView>
  );

  if (inspections.length === 0) {
    return (
      canStart && (
        <Row gap={12}>
          <Text variant="label" color="secondary" role="heading">
            Осмотр
          </Text>
          {startChips}
        </Row>
      )
    );
  }

  return (
    <Section title="Осмотр">
      {inspections.map((inspection) => (
        <InspectionCard key={inspection.id} inspection={inspection} />
      ))}
      {canStart && startChips}
    </Section>
  );
}

export function OrderInspectionsSection({ order }: { order: WorkOrder }): ReactNode {
  return (
    <>
      <OrderInspections order={order} />
      <RestartInspectionSheet orderId={order.id} />
    </>
  );
}

// A scroll view clips the `hitSlop` of a chip without this padding.
const styles = StyleSheet.create({ chips: { paddingVertical: 4 } });

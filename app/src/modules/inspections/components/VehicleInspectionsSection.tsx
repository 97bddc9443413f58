import { useState, type ReactNode } from 'react';
import { Button, Section } from '../../../ui';
import { useVehicleInspections } from '../hooks/useInspectionQueries';
import { InspectionCard } from './InspectionCard';

const COLLAPSED_ROW_COUNT = 2;

export function VehicleInspectionsSection({ vehicleId }: { vehicleId: string }): ReactNode {
  const inspections = useVehicleInspections(vehicleId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (inspections.length === 0) {
    return null;
  }

  const visibleInspections = isExpanded ? inspections : inspections.slice(0, COLLAPSED_ROW_COUNT);
  const expandButton = visibleInspections.length < inspections.length && (
    <Button
      label={`Показать все: ${inspections.length}`}
      variant="text"
      size="small"
      onPress={() => setIsExpanded(true)}
    />
  );

  return (
    <Section title="Осмотры" action={expandButton}>
      {visibleInspections.map((inspection) => (
        <InspectionCard key={inspection.id} inspection={inspection} />
      ))}
    </Section>
  );
}

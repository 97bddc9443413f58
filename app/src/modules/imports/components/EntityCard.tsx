import { formatNumber } from '@domkrat/core/common/numberFormat';
import {
  IMPORT_ENTITY_LABELS,
  isImportPermitted,
  type ImportEntityType,
} from '@domkrat/core/imports/fields';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { usePermissions } from '../../../sync/useCache';
import {
  Badge,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  Text,
  type IconComponent,
  type PressHandler,
} from '../../../ui';
import { useRecordCount } from '../hooks/useRecordCount';
import { useRecordExport } from '../hooks/useRecordExport';

const ENTITY_APPEARANCE: Record<ImportEntityType, { icon: IconComponent; description: string }> = {
  items: { icon: PackageIcon, description: 'Цены, артикулы и остатки' },
  services: { icon: WrenchIcon, description: 'Цены и нормо-часы' },
  clients: { icon: UsersIcon, description: 'Автомобили, скидки, долги и баллы' },
  suppliers: { icon: TruckIcon, description: 'ИНН, телефоны и долги' },
  orders: {
    icon: ClockCounterClockwiseIcon,
    description: 'История из прежней программы. В выручку и склад не войдёт',
  },
};

interface Props {
  entityType: ImportEntityType;
  onImport: PressHandler;
}

export function EntityCard({ entityType, onImport }: Props): ReactNode {
  const isPermitted = isImportPermitted({ entityType, permissions: usePermissions() });
  const recordCount = useRecordCount(entityType);
  const { shareWorkbook, isSharing } = useRecordExport(entityType);
  if (!isPermitted) {
    return null;
  }

  const { icon, description } = ENTITY_APPEARANCE[entityType];
  const label = IMPORT_ENTITY_LABELS[entityType];
  // The export of an empty list holds only the header, which serves as a template.
  const exportLabel = recordCount > 0 ? 'Выгрузить' : 'Шаблон';

  return (
    <Card gap={12}>
      <Row gap={12}>
        <IconTile icon={icon} size={44} />
        <Column fill>
          <Text variant="heading">{label}</Text>
          <Text variant="detail" color="secondary">
            {description}
          </Text>
        </Column>
        {recordCount > 0 && <Badge label={formatNumber(recordCount)} tone="neutral" />}
      </Row>
      <Row>
        <Button
          fill
          label="Загрузить"
          accessibilityLabel={`Загрузить: ${label}`}
          onPress={onImport}
        />
        <Button
          fill
          label={exportLabel}
          accessibilityLabel={`${exportLabel}: ${label}`}
          variant="outlined"
          isLoading={isSharing}
          onPress={shareWorkbook}
        />
      </Row>
    </Card>
  );
}

import { formatNumber } from '@domkrat/core/common/numberFormat';
import {
  IMPORT_ENTITY_LABELS,
  IMPORT_PERMISSIONS,
  type ImportEntityType,
} from '@domkrat/core/imports/fields';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { useHasPermission, useRows } from '../../../sync/useCache';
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
import { useRecordExport } from '../hooks/useRecordExport';

const ENTITY_APPEARANCE: Record<ImportEntityType, { icon: IconComponent; description: string }> = {
  items: { icon: PackageIcon, description: 'Цены, артикулы и остатки' },
  services: { icon: WrenchIcon, description: 'Цены и нормо-часы' },
  clients: { icon: UsersIcon, description: 'Телефоны и автомобили' },
};

interface Props {
  entityType: ImportEntityType;
  onImport: PressHandler;
}

export function EntityCard({ entityType, onImport }: Props): ReactNode {
  const isPermitted = useHasPermission(IMPORT_PERMISSIONS[entityType]);
  const recordCount = useRows(entityType).filter(({ archived }) => !archived).length;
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

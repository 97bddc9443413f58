import type { Service } from '@domkrat/core/catalogue/schemas';
import type { Unit } from '@domkrat/core/common/quantity';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  Column,
  FormChipField,
  FormMoneyField,
  FormNumberField,
  FormTextField,
  MissingRecordScreen,
  Row,
  ScrollContent,
  StackScreen,
  Text,
  type Option,
} from '../../../ui';
import { ArchiveButton } from '../components/ArchiveButton';
import { EarlierPricesSection } from '../components/EarlierPricesSection';
import { useServiceForm } from '../hooks/useServiceForm';

const UNIT_OPTIONS: Option<Unit>[] = [
  { value: 'piece', label: 'За работу' },
  { value: 'hour', label: 'За час' },
  { value: 'set', label: 'За комплект' },
];

function ServiceForm({ service }: { service: Service | undefined }): ReactNode {
  const { control, submitForm, setArchived } = useServiceForm(service);

  return (
    <StackScreen
      title={service ? 'Работа' : 'Новая работа'}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FormTextField control={control} name="name" label="Название" />
        <FormMoneyField control={control} name="price" label="Цена" />
        <FormChipField control={control} name="unit" label="Цена указана" options={UNIT_OPTIONS} />
        <FormNumberField
          control={control}
          name="labour_hours"
          label="Нормо-часы"
          suffix="ч"
          hint="Задают длительность записи в расписании"
        />
        <Column gap={4}>
          <Row align="flex-start">
            <FormNumberField
              fill
              control={control}
              name="interval_months"
              label="Повторять через"
              suffix="мес."
              inputMode="numeric"
            />
            <FormNumberField
              fill
              control={control}
              name="interval_km"
              label="Или через пробег"
              suffix="км"
              inputMode="numeric"
            />
          </Row>
          <Text variant="detail" color="secondary">
            Что наступит раньше. По этому сроку напомним клиенту о ТО
          </Text>
        </Column>
        {service && (
          <>
            <EarlierPricesSection prices={service.earlier_prices} />
            <ArchiveButton
              isArchived={service.archived}
              onChange={(archived) => setArchived(service.id, archived)}
            />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function ServiceFormScreen(): ReactNode {
  const serviceId = useRouteParams('ServiceForm')?.serviceId;
  const service = useRow('services', serviceId);

  return serviceId && !service ? (
    <MissingRecordScreen title="Работа" />
  ) : (
    <ServiceForm service={service} />
  );
}

import { formatMoney } from '@domkrat/core/common/numberFormat';
import { organisationSettingsSchema } from '@domkrat/core/organisations/settingsSchemas';
import { calculateSalePrice, MAX_MARKUP_TIER_COUNT } from '@domkrat/core/stock/markup';
import { zodResolver } from '@hookform/resolvers/zod';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useOrganisation } from '../../../sync/useCache';
import {
  Button,
  FormMoneyField,
  FormNumberField,
  IconButton,
  Notice,
  Row,
  Text,
  ValueRow,
} from '../../../ui';
import { SettingsForm } from '../components/SettingsForm';

const formSchema = organisationSettingsSchema.pick({ markup_tiers: true });

const EXAMPLE_COSTS = [45_000, 470_000, 1_800_000];

export function MarkupSettingsScreen(): ReactNode {
  const { markup_tiers } = useOrganisation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { markup_tiers } });
  const { control } = form;
  const { fields, insert, remove } = useFieldArray({ control, name: 'markup_tiers' });
  const validTiers = formSchema.safeParse(useWatch({ control })).data?.markup_tiers;
  const lastIndex = fields.length - 1;

  return (
    <SettingsForm title="Наценка на запчасти" form={form}>
      {fields.map(({ id }, index) =>
        index < lastIndex ? (
          <Row key={id} align="flex-end">
            <FormMoneyField
              fill
              control={control}
              name={`markup_tiers.${index}.cost_below`}
              label="Закупка до"
            />
            <FormNumberField
              fill
              control={control}
              name={`markup_tiers.${index}.markup_pct`}
              label="Наценка"
              suffix="%"
            />
            <IconButton
              icon={TrashIcon}
              label={`Убрать ступень ${index + 1}`}
              onPress={() => remove(index)}
            />
          </Row>
        ) : (
          <FormNumberField
            key={id}
            control={control}
            name={`markup_tiers.${index}.markup_pct`}
            label={index === 0 ? 'Наценка' : 'Наценка на всё, что дороже'}
            suffix="%"
          />
        ),
      )}
      {fields.length < MAX_MARKUP_TIER_COUNT && (
        <Button
          label="Добавить ступень"
          variant="outlined"
          icon={PlusIcon}
          onPress={() => insert(lastIndex, form.getValues(`markup_tiers.${lastIndex}`))}
        />
      )}
      {validTiers && (
        <Notice tone="brand" title="Цена для клиента">
          {EXAMPLE_COSTS.map((cost) => (
            <ValueRow
              key={cost}
              label={`Закупка ${formatMoney(cost)}`}
              value={formatMoney(calculateSalePrice(cost, validTiers))}
            />
          ))}
          <Text variant="detail" color="secondary">
            Округляем вверх до 10 ₽. Цены уже заведённых товаров не изменятся.
          </Text>
        </Notice>
      )}
    </SettingsForm>
  );
}

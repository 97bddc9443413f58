import { formatMoney } from '@domkrat/core/common/numberFormat';
import { organisationSettingsSchema } from '@domkrat/core/organisations/settingsSchemas';
import { calculatePoints } from '@domkrat/core/payments/loyalty/points';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOrganisation } from '../../../sync/useCache';
import { FormNumberField, Notice, Text, ValueRow } from '../../../ui';
import { formatPoints } from '../../clients/model/clientLabels';
import { SettingsForm } from '../components/SettingsForm';

const formSchema = organisationSettingsSchema.pick({
  loyalty_earn_pct: true,
  loyalty_max_pay_pct: true,
});

const EXAMPLE_TOTAL = 1_000_000;

export function LoyaltySettingsScreen(): ReactNode {
  const { loyalty_earn_pct, loyalty_max_pay_pct } = useOrganisation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { loyalty_earn_pct, loyalty_max_pay_pct },
  });
  const { control } = form;
  const { data: rates } = formSchema.safeParse(useWatch({ control }));

  return (
    <SettingsForm title="Баллы клиентов" form={form}>
      <FormNumberField
        control={control}
        name="loyalty_earn_pct"
        label="Начислять от оплаченной суммы"
        suffix="%"
        hint="При выдаче автомобиля. 0 — не начислять"
      />
      <FormNumberField
        control={control}
        name="loyalty_max_pay_pct"
        label="Оплата баллами, не больше"
        suffix="%"
        hint="Доля от суммы заказа"
      />
      {rates && (
        <Notice tone="brand" title="Например, заказ на" value={formatMoney(EXAMPLE_TOTAL)}>
          <ValueRow
            label="Клиент получит"
            value={formatPoints(calculatePoints(EXAMPLE_TOTAL, rates.loyalty_earn_pct))}
          />
          <ValueRow
            label="Сможет списать"
            value={formatPoints(calculatePoints(EXAMPLE_TOTAL, rates.loyalty_max_pay_pct))}
          />
          <Text variant="detail" color="secondary">
            Один балл равен одному рублю
          </Text>
        </Notice>
      )}
    </SettingsForm>
  );
}

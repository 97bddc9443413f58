import { getPayPeriod } from '@domkrat/core/payroll/payPeriods';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useToday } from '../../../common/useNow';
import { DateField, FormMoneyField, FormNumberField, Row } from '../../../ui';
import type { EmployeeForm } from '../hooks/useEmployeeForm';

export function PayTermFields({ control }: Pick<EmployeeForm, 'control'>): ReactNode {
  const currentPeriod = getPayPeriod(useToday());
  const hireDate = useController({ control, name: 'hired_on' });
  const isBackdated =
    hireDate.fieldState.isDirty && getPayPeriod(hireDate.field.value) < currentPeriod;

  return (
    <>
      <Row gap={10} align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="service_rate_pct"
          label="Процент с работ"
          hint="Как механику"
          placeholder="0"
          suffix="%"
        />
        <FormNumberField
          fill
          control={control}
          name="turnover_rate_pct"
          label="Процент с заказов"
          hint="Как приёмщику"
          placeholder="0"
          suffix="%"
        />
      </Row>
      <FormMoneyField
        control={control}
        name="monthly_base_pay"
        label="Оклад в месяц"
        hint="Начисляется за отработанные дни. Новая сумма действует с начала этого месяца"
        placeholder="0"
      />
      <DateField
        label="Дата приёма"
        value={hireDate.field.value}
        error={hireDate.fieldState.error?.message}
        hint={
          isBackdated
            ? 'Оклад посчитается и за прошлый месяц. Если он уже выплачен, выберите 1-е число этого месяца'
            : 'С этого дня считается оклад'
        }
        onChange={hireDate.field.onChange}
      />
    </>
  );
}

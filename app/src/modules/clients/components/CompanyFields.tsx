import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useHasPermission, useRows } from '../../../sync/useCache';
import { Button, FormNumberField, FormTextField, Notice } from '../../../ui';
import type { ClientFormControl } from '../hooks/useClientForm';
import { isSameTaxpayer } from '../model/duplicates';

interface Props {
  control: ClientFormControl;
  clientId: string;
}

function DuplicateTaxIdNotice({ control, clientId }: Props): ReactNode {
  const navigation = useNavigation();
  const clients = useRows('clients');
  const [tax_id, kpp] = useWatch({ control, name: ['tax_id', 'kpp'] });
  const duplicate = useMemo(
    () =>
      clients.find((client) => isSameTaxpayer({ tax_id, kpp }, client) && client.id !== clientId),
    [clients, tax_id, kpp, clientId],
  );

  return (
    duplicate && (
      <Notice tone="warning" message={`С этим ИНН уже есть клиент: ${duplicate.name}.`}>
        <Button
          label="Открыть карточку"
          variant="outlined"
          size="small"
          onPress={() => navigation.navigate('ClientCard', { clientId: duplicate.id })}
        />
      </Notice>
    )
  );
}

export function CompanyFields({ control, clientId }: Props): ReactNode {
  const canSetPaymentTerm = useHasPermission('clients.edit');

  return (
    <>
      <FormTextField
        control={control}
        name="tax_id"
        label="ИНН"
        hint="Для счетов и чеков"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="kpp"
        label="КПП"
        hint="Для ИП оставьте пустым"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DuplicateTaxIdNotice control={control} clientId={clientId} />
      <FormTextField control={control} name="address" label="Юридический адрес" />
      {canSetPaymentTerm && (
        <FormNumberField
          control={control}
          name="payment_term_days"
          label="Отсрочка платежа"
          hint="Оставьте пустым, если компания платит при выдаче"
          suffix="дн."
          inputMode="numeric"
        />
      )}
    </>
  );
}

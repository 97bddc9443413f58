import { addMonths } from '@domkrat/core/common/localTime';
import { tyreSetFieldsSchema, type TyreSet } from '@domkrat/core/tyreStorage/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { Button, FormDateField, FormTextField, Sheet } from '../../../ui';
import { useTyreSetPatch } from '../hooks/useTyreSetWrites';
import { SEASON_MONTH_COUNT } from '../model/intakeValues';

const formSchema = tyreSetFieldsSchema.pick({ location: true, end_date: true });

export type StorageTerm = keyof typeof formSchema.shape;

interface Props {
  tyreSet: TyreSet;
  field: StorageTerm;
  onClose: () => void;
}

/** Moves the set, or extends its storage, by default for one more season. */
export function StorageTermsSheet({ tyreSet, field, onClose }: Props): ReactNode {
  const today = useToday();
  const patchTyreSet = useTyreSetPatch(tyreSet);
  const nextEndDate = addMonths(tyreSet.end_date, SEASON_MONTH_COUNT);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      location: tyreSet.location,
      end_date: nextEndDate > today ? nextEndDate : addMonths(today, SEASON_MONTH_COUNT),
    },
  });
  const submitForm = useFormSubmit(
    handleSubmit,
    (values) => patchTyreSet(pick(values, [field])),
    onClose,
  );

  return (
    <Sheet
      title={field === 'location' ? 'Переместить комплект' : 'Продлить хранение'}
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
      onClose={onClose}
    >
      {field === 'location' ? (
        <FormTextField
          control={control}
          name="location"
          label="Новое место"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
        />
      ) : (
        <FormDateField
          control={control}
          name="end_date"
          label="Хранить до"
          minDate={today}
          hint="Плату за продление добавьте работой в заказ клиента"
        />
      )}
    </Sheet>
  );
}

import { getCheckKey } from '@domkrat/core/inspections/identifiers';
import { templateCheckSchema, type TemplateCheck } from '@domkrat/core/inspections/templateSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useFormSubmit } from '../../../../common/useFormSubmit';
import { Button, FormTextField, Sheet } from '../../../../ui';
import { ServiceField } from './ServiceField';

interface Props {
  /** Undefined for a new check. */
  check: z.input<typeof templateCheckSchema> | undefined;
  /** The keys of all checks of the template, including `check`. */
  usedKeys: string[];
  onSave: (check: TemplateCheck) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function TemplateCheckSheet({
  check,
  usedKeys,
  onSave,
  onRemove,
  onClose,
}: Props): ReactNode {
  const otherKeys = check ? without(usedKeys, getCheckKey(check)) : usedKeys;
  const schema = templateCheckSchema.refine((values) => !otherKeys.includes(getCheckKey(values)), {
    path: ['name'],
    error: 'Такой пункт уже есть. Уточните название',
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: check?.name ?? '',
      measurement_unit: check?.measurement_unit ?? '',
      service_id: check?.service_id ?? null,
    },
  });
  const { value: serviceId, onChange: setServiceId } = useController({
    control,
    name: 'service_id',
  }).field;

  function saveCheck(values: TemplateCheck): Promise<boolean> {
    onSave(values);
    return Promise.resolve(true);
  }

  function removeCheck(): void {
    onClose();
    onRemove();
  }

  const submitForm = useFormSubmit(handleSubmit, saveCheck, onClose);

  return (
    <Sheet
      title={check ? 'Пункт осмотра' : 'Новый пункт'}
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Готово" size="large" onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Что проверить"
        hint="Прошлые замеры автомобиля находим по этому названию"
      />
      <FormTextField
        control={control}
        name="measurement_unit"
        label="Единица замера"
        placeholder="мм, бар, В"
        hint="Оставьте пустым, если замер не нужен"
        autoCapitalize="none"
      />
      <ServiceField serviceId={serviceId} onChange={setServiceId} />
      {check && <Button label="Удалить пункт" variant="destructiveText" onPress={removeCheck} />}
    </Sheet>
  );
}

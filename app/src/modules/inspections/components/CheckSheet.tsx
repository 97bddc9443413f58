import { CHECK_STATUS_LABELS } from '@domkrat/core/inspections/report';
import { CHECK_STATUSES } from '@domkrat/core/inspections/schemas';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button, FormChipField, FormNumberField, FormTextField, Sheet } from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { useCheckForm } from '../hooks/useCheckForms';
import { useCheckWrites, type CheckWithInspection } from '../hooks/useCheckWrites';

const STATUS_OPTIONS = CHECK_STATUSES.map((value) => ({
  value,
  label: CHECK_STATUS_LABELS[value],
}));

interface Props extends CheckWithInspection {
  previousResultText: string | undefined;
  onClose: () => void;
}

export function CheckSheet({ previousResultText, onClose, ...target }: Props): ReactNode {
  const { check } = target;
  const { form, isDirty, submitForm } = useCheckForm(target, onClose);
  const { addPhotos, removePhoto } = useCheckWrites(target);

  return (
    <Sheet
      title={check.name}
      hasUnsavedInput={isDirty}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
      onClose={onClose}
    >
      {check.measurement_unit !== '' && (
        <FormNumberField
          control={form.control}
          name="measurement"
          label="Замер"
          suffix={check.measurement_unit}
          hint={previousResultText && upperFirst(previousResultText)}
        />
      )}
      <FormChipField
        control={form.control}
        name="status"
        label="Состояние"
        options={STATUS_OPTIONS}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label="Комментарий"
        hint="Этот текст и фото увидит клиент"
        multiline
      />
      <PhotoStrip photoIds={check.photos} onAdd={addPhotos} onRemove={removePhoto} />
    </Sheet>
  );
}

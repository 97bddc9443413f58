import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame, FormNumberField } from '../../../ui';
import { DeadlineChips } from '../../../ui/fields/DeadlineChips';
import { formatMileage } from '../../clients/model/clientLabels';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import type { NewOrderForm } from '../hooks/useNewOrderForm';
import { DamageRow } from './DamageField';
import { MechanicChips } from './MechanicChips';

/** The optional fields of a new order. */
export function IntakeDetails({ form }: { form: NewOrderForm }): ReactNode {
  const { control, values, ownerForm, selectMechanic, addPhotos } = form;
  const deadline = useController({ control, name: 'promised_at' });
  const damageField = useController({ control, name: 'damage_marks' }).field;
  const photoField = useController({ control, name: 'photo_ids' }).field;
  const lastMileage = ownerForm.vehicle?.mileage;

  return (
    <>
      <MechanicChips value={values.mechanic_id} onChange={selectMechanic} />
      <DeadlineChips
        value={deadline.field.value}
        error={deadline.fieldState.error?.message}
        onChange={deadline.field.onChange}
      />
      {ownerForm.hasVehicle && (
        <>
          <FormNumberField
            control={control}
            name="mileage"
            label="Пробег"
            suffix="км"
            inputMode="numeric"
            hint={lastMileage ? `В прошлый раз ${formatMileage(lastMileage)}` : undefined}
          />
          <DamageRow value={damageField.value} onChange={damageField.onChange} />
        </>
      )}
      <FieldFrame label="Фото при приёмке">
        <PhotoStrip
          photoIds={photoField.value}
          onAdd={addPhotos}
          onRemove={(id) => photoField.onChange(without(photoField.value, id))}
        />
      </FieldFrame>
    </>
  );
}

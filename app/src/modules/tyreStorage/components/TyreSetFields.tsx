import { MAX_TYRE_COUNT, TYRE_SEASONS } from '@domkrat/core/tyreStorage/schemas';
import { chunk, range, without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  ChipGroup,
  FieldFrame,
  FormChipField,
  FormDateField,
  FormNumberField,
  FormSwitchField,
  FormTextField,
  Row,
  Section,
} from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { SEASON_LABELS } from '../../tyreSets/model/tyreSetLabels';
import { resizeTreadDepths, type TyreSetFormValues } from '../model/tyreSetFormSchema';

const SEASON_OPTIONS = TYRE_SEASONS.map((value) => ({ value, label: SEASON_LABELS[value] }));
const COUNT_OPTIONS = range(1, MAX_TYRE_COUNT + 1).map((value) => ({
  value,
  label: String(value),
}));

interface Props {
  form: UseFormReturn<TyreSetFormValues>;
  /** Shown with the location and the end date. */
  feeField?: ReactNode;
}

export function TyreSetFields({ form, feeField }: Props): ReactNode {
  const { control, getValues, setValue } = form;
  const [tyreCount, photos] = useWatch({ control, name: ['fields.tyre_count', 'fields.photos'] });

  function setTyreCount(count: number): void {
    setValue('fields.tread_depths', resizeTreadDepths(getValues('fields.tread_depths'), count));
    setValue('fields.tyre_count', count, { shouldDirty: true });
  }

  function setPhotos(ids: string[]): void {
    setValue('fields.photos', ids, { shouldDirty: true });
  }

  return (
    <>
      <FormChipField
        control={control}
        name="fields.season"
        label="Сезон"
        options={SEASON_OPTIONS}
      />
      <FormTextField
        control={control}
        name="fields.size"
        label="Размер"
        placeholder="205/55 R16"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="fields.brand"
        label="Марка и модель"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldFrame label="Количество">
        <ChipGroup
          layout="wrap"
          options={COUNT_OPTIONS}
          value={tyreCount}
          onChange={setTyreCount}
        />
      </FieldFrame>
      <FormSwitchField control={control} name="fields.has_rims" label="На дисках" />
      <FormTextField
        control={control}
        name="fields.location"
        label="Место"
        placeholder="Стеллаж и полка"
        autoCorrect={false}
      />
      <FormDateField control={control} name="fields.end_date" label="Хранить до" />
      {feeField}
      <Section title="Остаток протектора">
        {chunk(range(tyreCount), 2).map((indexes) => (
          <Row key={indexes[0]} align="flex-start">
            {indexes.map((index) => (
              <FormNumberField
                key={index}
                fill
                control={control}
                name={`fields.tread_depths.${index}`}
                label={`Шина ${index + 1}`}
                suffix="мм"
              />
            ))}
          </Row>
        ))}
      </Section>
      <FormTextField
        control={control}
        name="fields.notes"
        label="Повреждения и заметки"
        hint="Печатаются в квитанции"
        multiline
      />
      <Section title="Фото">
        <PhotoStrip
          photoIds={photos}
          onAdd={(ids) => setPhotos([...getValues('fields.photos'), ...ids])}
          onRemove={(id) => setPhotos(without(getValues('fields.photos'), id))}
        />
      </Section>
    </>
  );
}

import {
  MAX_ALTERNATIVE_COUNT,
  type RecommendationFields,
} from '@domkrat/core/recommendations/schemas';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useEffect, type ReactNode } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import {
  Button,
  Card,
  FormMoneyField,
  FormNumberField,
  FormTextField,
  IconButton,
  Row,
  Text,
} from '../../../ui';

/** Edits the brands of a part, and keeps `offer.price` at the lowest of their prices. */
export function AlternativeFields({
  form: { control, getValues, setValue },
}: {
  form: UseFormReturn<RecommendationFields>;
}): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'offer.alternatives' });
  const alternatives = useWatch({ control, name: 'offer.alternatives' }) ?? [];
  const lowestPrice = Math.min(
    ...alternatives.map(({ price }) => price).filter((price) => price > 0),
  );

  useEffect(() => {
    if (Number.isFinite(lowestPrice)) setValue('offer.price', lowestPrice);
  }, [lowestPrice, setValue]);

  function addAlternative(): void {
    const price = fields.length === 0 ? getValues('offer.price') : undefined;
    append({ manufacturer: '', sku: '', price: price || 0, delivery_days: 1 });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row>
            <Text fill variant="rowTitle">
              Вариант {index + 1}
            </Text>
            <IconButton
              icon={TrashIcon}
              label={`Убрать вариант ${index + 1}`}
              onPress={() => remove(index)}
            />
          </Row>
          <Row align="flex-start">
            <FormTextField
              fill
              control={control}
              name={`offer.alternatives.${index}.manufacturer`}
              label="Производитель"
            />
            <FormTextField
              fill
              control={control}
              name={`offer.alternatives.${index}.sku`}
              label="Артикул"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Row>
          <Row align="flex-start">
            <FormMoneyField
              fill
              control={control}
              name={`offer.alternatives.${index}.price`}
              label="Цена"
            />
            <FormNumberField
              fill
              control={control}
              name={`offer.alternatives.${index}.delivery_days`}
              label="Ждать, дней"
            />
          </Row>
        </Card>
      ))}
      {fields.length < MAX_ALTERNATIVE_COUNT && (
        <Button
          label={fields.length === 0 ? 'Варианты на выбор' : 'Ещё вариант'}
          variant="outlined"
          icon={PlusIcon}
          onPress={addAlternative}
        />
      )}
    </>
  );
}

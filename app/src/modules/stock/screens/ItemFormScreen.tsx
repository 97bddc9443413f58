import { getUnitLabel } from '@domkrat/core/common/quantity';
import type { Item } from '@domkrat/core/stock/schemas';
import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { sortByName } from '../../../common/sortByName';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow, useRows } from '../../../sync/useCache';
import {
  Button,
  DraftNotice,
  FieldFrame,
  FormChipField,
  FormMoneyField,
  FormNumberField,
  FormSwitchField,
  FormSelectField,
  FormTextField,
  MissingRecordScreen,
  Row,
  ScrollContent,
  StackScreen,
  Text,
} from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { AlternativeSkusField } from '../components/AlternativeSkusField';
import { BarcodeField } from '../components/BarcodeField';
import { CategoryField } from '../components/CategoryField';
import { useItemForm } from '../hooks/useItemForm';
import { ITEM_UNIT_OPTIONS } from '../model/stockLabels';

function ItemForm({ item }: { item: Item | undefined }): ReactNode {
  const { control, canViewCost, draftOffer, submitForm } = useItemForm(item);
  const unitLabel = getUnitLabel(useWatch({ control, name: 'unit' }));
  const cost = useWatch({ control, name: 'cost' });
  const isMarked = useWatch({ control, name: 'is_marked' });
  const supplierOptions = sortByName(useRows('suppliers'))
    .filter(({ id, archived }) => !archived || id === item?.supplier_id)
    .map(({ id, name }) => ({ value: id, label: name }));
  const isRevalued = !!item && !item.is_cost_unknown && cost !== null && cost !== item.cost;

  return (
    <StackScreen
      title={item ? 'Данные товара' : 'Новый товар'}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={draftOffer} />
        <FormTextField control={control} name="name" label="Название" />
        <Row align="flex-start">
          <FormMoneyField fill control={control} name="price" label="Цена" />
          {canViewCost && (
            <FormMoneyField fill control={control} name="cost" label="Себестоимость" />
          )}
        </Row>
        {isRevalued && (
          <Text variant="detail" color="warning">
            Остаток будет переоценён, и прибыль может измениться. Ошибку в накладной лучше исправить
            в самом приходе.
          </Text>
        )}
        <FormChipField control={control} name="unit" label="Единица" options={ITEM_UNIT_OPTIONS} />
        <Row align="flex-start">
          {!item && (
            <FormNumberField
              fill
              control={control}
              name="opening_qty"
              label="Начальный остаток"
              suffix={unitLabel}
            />
          )}
          <FormNumberField
            fill
            control={control}
            name="min_qty"
            label="Минимум"
            suffix={unitLabel}
          />
        </Row>
        <Controller
          control={control}
          name="category_id"
          render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
        />
        <Row align="flex-start">
          <FormTextField fill control={control} name="manufacturer" label="Производитель" />
          <FormTextField
            fill
            control={control}
            name="sku"
            label="Артикул"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Row>
        <Controller
          control={control}
          name="barcode"
          render={({ field, fieldState }) => (
            <BarcodeField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="alternative_skus"
          render={({ field, fieldState }) => (
            <AlternativeSkusField
              value={field.value}
              error={fieldState.error && (fieldState.error.message ?? 'Слишком длинный артикул')}
              onChange={field.onChange}
            />
          )}
        />
        {supplierOptions.length > 0 && (
          <FormSelectField
            control={control}
            name="supplier_id"
            label="Поставщик"
            options={[{ value: null, label: 'Не выбран' }, ...supplierOptions]}
          />
        )}
        <FormTextField control={control} name="storage_location" label="Место хранения" />
        <FormNumberField
          control={control}
          name="promo_pct"
          label="Процент механику"
          hint="Для акционного товара: доля механика с продажи"
          suffix="%"
        />
        <FormSwitchField
          control={control}
          name="is_marked"
          label="Маркированный товар"
          hint="Продаётся только с кодом «Честного знака»"
        />
        {isMarked && (
          <FormSwitchField
            control={control}
            name="is_excisable"
            label="Подакцизный товар"
            hint="Например, моторное масло"
          />
        )}
        <FormTextField
          control={control}
          name="country_code"
          label="Код страны происхождения"
          hint="Для чеков организациям. Россия — 643, Китай — 156"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="customs_declaration"
          label="Таможенная декларация"
          hint="Номер и страна заполнятся сами при приходе из файла УПД"
          autoCorrect={false}
        />
        {!item && (
          <Controller
            control={control}
            name="photos"
            render={({ field }) => (
              <FieldFrame label="Фото">
                <PhotoStrip
                  photoIds={field.value}
                  onAdd={(ids) => field.onChange([...field.value, ...ids])}
                  onRemove={(id) => field.onChange(without(field.value, id))}
                />
              </FieldFrame>
            )}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function ItemFormScreen(): ReactNode {
  const itemId = useRouteParams('ItemForm')?.itemId;
  const item = useRow('items', itemId);

  return itemId && !item ? <MissingRecordScreen title="Товар" /> : <ItemForm item={item} />;
}

import { formatMoney } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import type { LineKind } from '@domkrat/core/orders/schemas';
import type { Offer, RecommendationFields } from '@domkrat/core/recommendations/schemas';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useHasPermission } from '../../../sync/useCache';
import {
  FormChipField,
  FormMoneyField,
  FormNumberField,
  FormTextField,
  IconButton,
  ListCard,
  ListRow,
  Row,
  type Option,
} from '../../../ui';
import { BLANK_OFFER } from '../hooks/useRecommendationForm';
import { AlternativeFields } from './AlternativeFields';
import { OfferSuggestions } from './OfferSuggestions';

const KIND_OPTIONS: Option<LineKind>[] = [
  { value: 'service', label: 'Работа' },
  { value: 'goods', label: 'Запчасть' },
];

/** The offer is free text until a suggestion links it to a service or an item. */
export function OfferFields({ form }: { form: UseFormReturn<RecommendationFields> }): ReactNode {
  const { control, setValue } = form;
  const offer = useWatch({ control, name: 'offer' });
  const canManage = useHasPermission('orders.manage');
  const isFreeText = !offer.item_id && !offer.service_id;
  const hasAlternatives = !!offer.alternatives?.length;

  function replaceOffer(nextOffer: Offer): void {
    setValue('offer', nextOffer, { shouldDirty: true });
  }

  return (
    <>
      {isFreeText ? (
        <>
          <FormChipField
            control={control}
            name="offer.kind"
            label="Что предлагаем"
            options={KIND_OPTIONS}
          />
          <FormTextField
            control={control}
            name="offer.name"
            label="Наименование"
            placeholder={offer.kind === 'goods' ? 'Со склада или под заказ' : 'Из прайса или своё'}
          />
          {offer.name.trim() !== '' && !hasAlternatives && (
            <OfferSuggestions kind={offer.kind} query={offer.name} onSelect={replaceOffer} />
          )}
        </>
      ) : (
        <ListCard>
          <ListRow
            title={offer.name}
            subtitle={`${offer.item_id ? 'Со склада' : 'Из прайса'} · ${formatMoney(offer.price || 0)}`}
            trailing={
              <IconButton
                icon={XIcon}
                label="Выбрать другое"
                onPress={() => replaceOffer({ ...offer, ...BLANK_OFFER })}
              />
            }
          />
        </ListCard>
      )}
      <Row align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="offer.qty"
          label="Количество"
          suffix={getUnitLabel(offer.unit)}
        />
        {(isFreeText || canManage) && !hasAlternatives && (
          <FormMoneyField fill control={control} name="offer.price" label="Цена" />
        )}
      </Row>
      {(hasAlternatives || (isFreeText && offer.kind === 'goods')) && (
        <AlternativeFields form={form} />
      )}
    </>
  );
}

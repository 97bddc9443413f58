import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  calculateOfferTotal,
  offerSchema,
  recommendationFieldsSchema,
  type Recommendation,
  type RecommendationFields,
} from '@domkrat/core/recommendations/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick, without } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  Button,
  FormTextField,
  IconButton,
  MissingRecordScreen,
  ScrollContent,
  Section,
  StackScreen,
  ValueRow,
} from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { BLANK_OFFER, OfferFields } from '../components/OfferFields';
import { useRemoveRecommendation } from '../hooks/useRemoveRecommendation';
import {
  createRecommendationOperation,
  updateRecommendationOperation,
} from '../services/recommendationOperations';

interface Props {
  orderId: string;
  recommendation: Recommendation | undefined;
}

function RecommendationForm({ orderId, recommendation }: Props): ReactNode {
  const enqueueOperation = useEnqueueOperation();
  const removeRecommendation = useRemoveRecommendation();
  const form = useForm<RecommendationFields>({
    resolver: zodResolver(recommendationFieldsSchema),
    defaultValues: recommendation
      ? pick(recommendation, ['offer', 'comment', 'photos'])
      : { offer: { ...BLANK_OFFER, kind: 'service' }, comment: '', photos: [] },
  });
  const [offer, photos] = useWatch({ control: form.control, name: ['offer', 'photos'] });
  const exitForm = useFormExit(form.formState.isDirty);
  const validOffer = offerSchema.safeParse(offer).data;

  async function saveRecommendation(fields: RecommendationFields): Promise<boolean> {
    if (!recommendation) {
      return enqueueOperation(createRecommendationOperation, {
        ...fields,
        id: randomUUID(),
        order_id: orderId,
      });
    }

    const changed_fields = pickChangedFields(fields, recommendation);
    if (Object.keys(changed_fields).length === 0) {
      return true;
    }
    return enqueueOperation(updateRecommendationOperation, {
      id: recommendation.id,
      changed_fields,
      base_revision: recommendation.revision,
    });
  }

  function setPhotos(ids: string[]): void {
    form.setValue('photos', ids, { shouldDirty: true });
  }

  async function removeAndExit(): Promise<void> {
    if (recommendation && (await removeRecommendation(recommendation))) {
      exitForm();
    }
  }

  const submitForm = useFormSubmit(form.handleSubmit, saveRecommendation, () => exitForm());

  return (
    <StackScreen
      title="Рекомендация"
      subtitle="Войдёт в заказ с согласия клиента"
      actions={
        recommendation && (
          <IconButton icon={TrashIcon} label="Удалить рекомендацию" onPress={removeAndExit} />
        )
      }
      footer={
        <>
          <ValueRow
            isTotal
            label="Сумма"
            value={validOffer ? formatMoney(calculateOfferTotal(validOffer)) : '—'}
          />
          <Button label="Сохранить" size="large" onPress={submitForm} />
        </>
      }
    >
      <ScrollContent isRefreshable={false}>
        <OfferFields form={form} />
        <FormTextField
          control={form.control}
          name="comment"
          label="Почему это нужно"
          hint="Этот текст и фото увидит клиент"
          multiline
        />
        <Section title="Фото">
          <PhotoStrip
            photoIds={photos}
            onAdd={(ids) => setPhotos([...form.getValues('photos'), ...ids])}
            onRemove={(id) => setPhotos(without(form.getValues('photos'), id))}
          />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}

export function RecommendationFormScreen(): ReactNode {
  const { orderId, recommendationId } = useRouteParams('RecommendationForm');
  const order = useRow('work_orders', orderId);
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [recommendation] = useState(useRow('recommendations', recommendationId));

  if (!order || (recommendationId && !recommendation)) {
    return <MissingRecordScreen title="Рекомендация" />;
  }
  return <RecommendationForm orderId={orderId} recommendation={recommendation} />;
}

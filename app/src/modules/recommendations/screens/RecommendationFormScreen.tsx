import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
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
import { OfferFields } from '../components/OfferFields';
import { useRecommendationForm } from '../hooks/useRecommendationForm';

interface Props {
  orderId: string;
  recommendation: Recommendation | undefined;
}

function RecommendationForm({ orderId, recommendation }: Props): ReactNode {
  const { form, total, photos, addPhotos, removePhoto, submitForm, removeAndExit } =
    useRecommendationForm(orderId, recommendation);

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
          <ValueRow isTotal label="Сумма" value={total === null ? '—' : formatMoney(total)} />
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
          <PhotoStrip photoIds={photos} onAdd={addPhotos} onRemove={removePhoto} />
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

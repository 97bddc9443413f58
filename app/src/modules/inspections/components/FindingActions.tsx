import { buildServiceOffer, isFinding } from '@domkrat/core/inspections/checks';
import { deriveRecommendationId } from '@domkrat/core/inspections/identifiers';
import { MAX_PHOTO_COUNT } from '@domkrat/core/media/schemas';
import { formatOfferTotal } from '@domkrat/core/recommendations/alternatives';
import { isRecommendationOpen, type Recommendation } from '@domkrat/core/recommendations/schemas';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRow } from '../../../sync/useCache';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Button, PressableView, Row, Sheet, Text } from '../../../ui';
import { PhotoSources } from '../../media/components/PhotoSources';
import { OfferFields } from '../../recommendations/components/OfferFields';
import { RecommendationBadge } from '../../recommendations/components/RecommendationCard';
import { useFindingOfferForm } from '../hooks/useCheckForms';
import { useCheckRepair } from '../hooks/useCheckRepair';
import { useCheckWrites, type CheckWithInspection } from '../hooks/useCheckWrites';

function OfferSheet({
  onClose,
  ...target
}: CheckWithInspection & { onClose: () => void }): ReactNode {
  const { form, isDirty, submitForm } = useFindingOfferForm(target, onClose);

  return (
    <Sheet
      title={target.check.name}
      hasUnsavedInput={isDirty}
      footer={<Button label="Предложить клиенту" size="large" onPress={submitForm} />}
      onClose={onClose}
    >
      <OfferFields form={form} />
    </Sheet>
  );
}

/** Recommends the check's service at once, and asks for an offer when the check has none. */
function RecommendButton(target: CheckWithInspection): ReactNode {
  const service = useRow('services', target.check.service_id);
  const { recommendOffer } = useCheckWrites(target);
  const [isSheetOpen, setIsSheetOpen] = useState(
    useCheckRepair(target.check.id).offer !== undefined,
  );

  const offer = service && !service.archived ? buildServiceOffer(service) : undefined;
  const label = offer ? `Предложить за ${formatOfferTotal(offer)}` : 'Предложить работу';

  return (
    <>
      <Button
        fill
        label={label}
        accessibilityLabel={`${label}: ${offer?.name ?? target.check.name}`}
        variant="outlined"
        size="small"
        onPress={() => (offer ? recommendOffer(offer) : setIsSheetOpen(true))}
      />
      {isSheetOpen && <OfferSheet {...target} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function RecommendationLink({
  recommendation,
  canEdit,
}: {
  recommendation: Recommendation;
  canEdit: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { id, order_id, offer, status } = recommendation;

  return (
    <PressableView
      disabled={!canEdit || !isRecommendationOpen(recommendation)}
      onPress={() =>
        navigation.navigate('RecommendationForm', { orderId: order_id, recommendationId: id })
      }
      style={styles.recommendation}
    >
      <Text variant="label" color="brandText">
        {offer.name}
      </Text>
      <Row wrap justify="space-between">
        <RecommendationBadge status={status} />
        <Text variant="amount">{formatOfferTotal(offer)}</Text>
      </Row>
    </PressableView>
  );
}

/** A recommendation stays visible after its finding is withdrawn, so that it can be removed too. */
export function FindingActions({
  canRecommend,
  ...target
}: CheckWithInspection & { canRecommend: boolean }): ReactNode {
  const { check } = target;
  const recommendationId = useMemo(() => deriveRecommendationId(check.id), [check.id]);
  const recommendation = useRow('recommendations', recommendationId);
  const { addPhotos } = useCheckWrites(target);

  const hasActions = canRecommend && isFinding(check);
  const remainingCount = MAX_PHOTO_COUNT - check.photos.length;
  if (!hasActions && !recommendation) {
    return null;
  }

  return (
    <Row>
      {hasActions && remainingCount > 0 && (
        <PhotoSources isCompact remainingCount={remainingCount} onAdd={addPhotos} />
      )}
      {recommendation ? (
        <RecommendationLink recommendation={recommendation} canEdit={canRecommend} />
      ) : (
        <RecommendButton {...target} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  recommendation: { flex: 1, gap: 4, minHeight: MIN_TOUCH_SIZE },
});

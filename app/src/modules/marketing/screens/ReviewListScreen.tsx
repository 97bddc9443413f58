import type { Review } from '@domkrat/core/marketing/schemas';
import { useNavigation } from '@react-navigation/native';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useState, type ReactNode } from 'react';
import {
  ChipGroup,
  FloatingButton,
  IconButton,
  PagedList,
  Section,
  StackScreen,
  StateMessage,
  Text,
} from '../../../ui';
import { HandleReviewSheet } from '../components/HandleReviewSheet';
import { ReviewCard } from '../components/ReviewCard';
import { ReviewSummaryCard } from '../components/ReviewSummaryCard';
import { useMechanicFilterOptions } from '../hooks/useMechanicFilterOptions';
import { useReviews } from '../hooks/useReviews';

export function ReviewListScreen(): ReactNode {
  const navigation = useNavigation();
  const mechanicOptions = useMechanicFilterOptions();
  const [mechanicId, setMechanicId] = useState<string | null>(null);
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);

  const { summary, unhandledReviews, otherReviews } = useReviews(mechanicId);
  const isEmpty = otherReviews.rows?.length === 0 && unhandledReviews.length === 0;

  function openReviewForm(): void {
    navigation.navigate('ReviewForm');
  }

  const header = (
    <>
      {summary && <ReviewSummaryCard summary={summary} />}
      {unhandledReviews.length > 0 && (
        <Section title="Нужно разобрать">
          {unhandledReviews.map((review) => (
            <ReviewCard key={review.id} review={review} onHandle={setSelectedReview} />
          ))}
        </Section>
      )}
      {unhandledReviews.length > 0 && !!otherReviews.rows?.length && (
        <Text variant="label" color="secondary" role="heading">
          Остальные отзывы
        </Text>
      )}
    </>
  );

  return (
    <StackScreen
      title="Отзывы"
      actions={
        <IconButton
          icon={MapPinIcon}
          label="Ссылки на карты"
          onPress={() => navigation.navigate('MapLinks')}
        />
      }
    >
      {mechanicOptions.length > 1 && (
        <ChipGroup options={mechanicOptions} value={mechanicId} onChange={setMechanicId} />
      )}
      <PagedList
        list={otherReviews}
        header={header}
        renderRow={(review) => <ReviewCard review={review} onHandle={setSelectedReview} />}
        emptyState={
          unhandledReviews.length === 0 && (
            <StateMessage
              icon={StarIcon}
              title="Отзывов пока нет"
              hint="После выдачи клиент может оценить работу по ссылке на заказ. Отзыв с карт добавьте сами."
              action={{ label: 'Добавить отзыв', onPress: openReviewForm }}
            />
          )
        }
      />
      {!isEmpty && (
        <FloatingButton
          label="Отзыв"
          accessibilityLabel="Добавить отзыв"
          onPress={openReviewForm}
        />
      )}
      {selectedReview && (
        <HandleReviewSheet review={selectedReview} onClose={() => setSelectedReview(null)} />
      )}
    </StackScreen>
  );
}

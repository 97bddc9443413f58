import type { Review, ReviewSummary } from '@domkrat/core/marketing/schemas';
import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useState, type ReactNode } from 'react';
import { useServerList, useServerQuery } from '../../../api/legacy/useServerQuery';
import { sortByName } from '../../../common/sortByName';
import { listRows } from '../../../sync/tables';
import { useRows, useTable } from '../../../sync/useCache';
import {
  ChipGroup,
  FloatingButton,
  IconButton,
  PagedList,
  Section,
  StackScreen,
  StateMessage,
  Text,
  type Option,
} from '../../../ui';
import { HandleReviewSheet } from '../components/HandleReviewSheet';
import { ReviewCard } from '../components/ReviewCard';
import { ReviewSummaryCard } from '../components/ReviewSummaryCard';

function useMechanicFilterOptions(): Option<string | null>[] {
  const mechanics = sortByName(useRows('employees')).filter(
    ({ role, active }) => role === 'mechanic' && active,
  );
  return [
    { value: null, label: 'Все' },
    ...mechanics.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function ReviewListScreen(): ReactNode {
  const navigation = useNavigation();
  const mechanicOptions = useMechanicFilterOptions();
  const [mechanicId, setMechanicId] = useState<string | null>(null);
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);

  const filter = { mechanic_id: mechanicId ?? undefined };
  const { data: summary } = useServerQuery<ReviewSummary>('/reviews/summary', filter);
  const list = useServerList<Review>('/reviews', filter);

  // The cache holds exactly the unhandled low ratings.
  const cachedReviews = useTable('reviews');
  const unhandledReviews = orderBy(listRows(cachedReviews), ['created_at'], ['desc']).filter(
    (review) => mechanicId === null || review.mechanic_ids.includes(mechanicId),
  );
  const otherReviews = list.rows?.filter((review) => !cachedReviews.has(review.id));
  const isEmpty = otherReviews?.length === 0 && unhandledReviews.length === 0;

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
      {unhandledReviews.length > 0 && !!otherReviews?.length && (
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
        list={{ ...list, rows: otherReviews }}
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

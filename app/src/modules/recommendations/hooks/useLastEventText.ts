import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';

/** Returns when and by whom the recommendation was answered or, while it is pending, made. */
export function useLastEventText(recommendation: Recommendation): string {
  const formatDateTime = useDateTimeFormatter();
  const author = useRow('employees', recommendation.created_by);
  const recorder = useRow('employees', recommendation.answer_recorded_by);
  const { status, answered_at, created_at } = recommendation;

  return status === 'pending' || answered_at === null
    ? joinDetails([formatDateTime(created_at), author?.name])
    : joinDetails([formatDateTime(answered_at), recorder?.name ?? 'по ссылке']);
}

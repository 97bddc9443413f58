import { StackActions, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { useRows } from '../../../sync/useCache';
import { convertToPostedCount, getCountError, type PostedCount } from '../model/draftCounts';
import { useEnteredCounts, useStocktakeDraft } from './useStocktakeDraft';

interface StocktakeActions {
  /** Null while the review is closed. */
  reviewedLines: PostedCount[] | null;
  /** Reports the first invalid count instead, if there is one. */
  openReview: () => void;
  closeReview: () => void;
  leaveAfterPosting: () => void;
  confirmDraftDeletion: () => Promise<void>;
}

export function useStocktakeActions(): StocktakeActions {
  const navigation = useNavigation();
  const items = useRows('items');
  const draft = useStocktakeDraft();
  const enteredCounts = useEnteredCounts();
  const [reviewedLines, setReviewedLines] = useState<PostedCount[] | null>(null);

  function openReview(): void {
    const invalidCount = enteredCounts.find(getCountError);
    if (invalidCount) {
      const itemName = items.find(({ id }) => id === invalidCount.item_id)?.name;
      showToast('error', 'Исправьте количество', itemName);
    } else {
      setReviewedLines(compact(enteredCounts.map(convertToPostedCount)));
    }
  }

  function leaveAfterPosting(): void {
    setReviewedLines(null);
    showToast('success', 'Инвентаризация проведена');
    navigation.dispatch(StackActions.popTo('Stocktakes'));
  }

  async function confirmDraftDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить черновик?',
      message: 'Введённые количества пропадут. Остатки не изменятся.',
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    if (isConfirmed) await draft.clearCounts();
  }

  return {
    reviewedLines,
    openReview,
    closeReview: () => setReviewedLines(null),
    leaveAfterPosting,
    confirmDraftDeletion,
  };
}

import {
  applyAlternative,
  formatDeliveryTime,
  formatOfferTotal,
} from '@domkrat/core/recommendations/alternatives';
import type { Answer, Offer } from '@domkrat/core/recommendations/schemas';

interface AnswerOption {
  answer: Answer;
  alternativeIndex?: number;
  label: string;
  description: string;
}

function listApprovals(offer: Offer): AnswerOption[] {
  if (!offer.alternatives?.length) {
    const description = `Добавим в заказ: ${offer.name}, ${formatOfferTotal(offer)}`;
    return [{ answer: 'approved', label: 'Клиент согласен', description }];
  }

  return offer.alternatives.map((alternative, alternativeIndex) => {
    const chosenOffer = applyAlternative(offer, alternative);
    return {
      answer: 'approved',
      alternativeIndex,
      label: `Клиент выбрал ${alternative.manufacturer}`,
      description: `${formatOfferTotal(chosenOffer)}, привезут ${formatDeliveryTime(alternative)}`,
    };
  });
}

export function listAnswerOptions(offer: Offer): AnswerOption[] {
  return [
    ...listApprovals(offer),
    {
      answer: 'declined',
      label: 'Клиент отказался',
      description: 'Предложим в следующий визит',
    },
  ];
}

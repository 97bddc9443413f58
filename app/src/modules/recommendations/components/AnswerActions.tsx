import type { Recommendation } from '@domkrat/core/recommendations/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, OptionSheet, Row } from '../../../ui';
import { useIsAnswerRepaired, useRecommendationAnswer } from '../hooks/useRecommendationAnswer';
import { listAnswerOptions } from '../model/listAnswerOptions';

interface Props {
  recommendation: Recommendation;
}

function AnswerSheet({ recommendation, onClose }: Props & { onClose: () => void }): ReactNode {
  const { offer, recordAnswer } = useRecommendationAnswer(recommendation);
  const options = listAnswerOptions(offer).map((option, value) => ({ ...option, value }));

  function selectOption(index: number): unknown {
    const option = options[index];
    return option && recordAnswer(option.answer, option.alternativeIndex);
  }

  return (
    <OptionSheet
      title="Ответ клиента"
      options={options}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
}

export function AnswerActions({ recommendation }: Props): ReactNode {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(useIsAnswerRepaired(recommendation));
  const formParams = { orderId: recommendation.order_id, recommendationId: recommendation.id };

  return (
    <Row gap={16}>
      <Button
        fill
        label="Записать ответ"
        variant="outlined"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        label="Изменить"
        accessibilityLabel="Изменить рекомендацию"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('RecommendationForm', formParams)}
      />
      {isSheetOpen && (
        <AnswerSheet recommendation={recommendation} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

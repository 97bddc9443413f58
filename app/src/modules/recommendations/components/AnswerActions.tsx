import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  calculateOfferTotal,
  type Answer,
  type Recommendation,
} from '@domkrat/core/recommendations/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, OptionSheet, Row, type Option } from '../../../ui';
import { useRecommendationAnswer } from '../hooks/useRecommendationAnswer';

interface Props {
  recommendation: Recommendation;
}

function AnswerSheet({ recommendation, onClose }: Props & { onClose: () => void }): ReactNode {
  const { offer, recordAnswer } = useRecommendationAnswer(recommendation);

  const options: Option<Answer>[] = [
    {
      value: 'approved',
      label: 'Клиент согласен',
      description: `Добавим в заказ: ${offer.name}, ${formatMoney(calculateOfferTotal(offer))}`,
    },
    { value: 'declined', label: 'Клиент отказался', description: 'Предложим в следующий визит' },
  ];

  return (
    <OptionSheet
      title="Ответ клиента"
      options={options}
      onSelect={recordAnswer}
      onClose={onClose}
    />
  );
}

export function AnswerActions({ recommendation }: Props): ReactNode {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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

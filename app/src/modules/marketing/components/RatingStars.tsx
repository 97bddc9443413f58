import { MAX_LOW_RATING, RATINGS } from '@domkrat/core/marketing/schemas';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, PressableView, Row } from '../../../ui';

function Star({ value, rating, size }: { value: number; rating: number; size: number }): ReactNode {
  if (value > rating) {
    return <Icon icon={StarIcon} size={size} color="secondary" weight="light" />;
  }

  const color = rating > MAX_LOW_RATING ? 'accent' : 'warning';
  return <Icon icon={StarIcon} size={size} color={color} weight="fill" />;
}

export function RatingStars({ rating }: { rating: number }): ReactNode {
  return (
    <Row gap={2} accessible role="img" aria-label={`Оценка ${rating} из 5`}>
      {RATINGS.map((value) => (
        <Star key={value} value={value} rating={rating} size={16} />
      ))}
    </Row>
  );
}

export function RatingInput({
  rating,
  onChange,
}: {
  rating: number | undefined;
  onChange: (rating: number) => void;
}): ReactNode {
  return (
    <Row gap={0} role="radiogroup" aria-label="Оценка">
      {RATINGS.map((value) => (
        <PressableView
          key={value}
          role="radio"
          aria-label={`${value} из 5`}
          aria-checked={value === rating}
          style={styles.option}
          onPress={() => onChange(value)}
        >
          <Star value={value} rating={rating ?? 0} size={36} />
        </PressableView>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ option: { flex: 1, alignItems: 'center', paddingVertical: 6 } });

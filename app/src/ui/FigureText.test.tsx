import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { FigureText } from './FigureText';

describe('FigureText in a container of width 288', () => {
  it.each([
    { amount: '2 000 ₽', fontScale: 1.6, expectedSize: 38 },
    { amount: '1 420 293,95 ₽', fontScale: 1, expectedSize: 33 },
    { amount: '1 420 293,95 ₽', fontScale: 1.6, expectedSize: 21 },
  ])(
    'gives $amount fontSize $expectedSize at fontScale $fontScale',
    ({ amount, fontScale, expectedSize }) => {
      Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
      render(<FigureText variant="figure">{amount}</FigureText>);

      fireEvent(screen.getByText(amount), 'layout', { nativeEvent: { layout: { width: 288 } } });

      const { fontSize } = StyleSheet.flatten(screen.getByText(amount).props.style);
      expect(fontSize).toBeCloseTo(expectedSize, 0);
    },
  );
});

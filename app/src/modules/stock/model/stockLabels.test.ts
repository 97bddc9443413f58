import type { MovementSource } from '@domkrat/core/stock/schemas';
import { formatMovementTitle } from './stockLabels';

describe('formatMovementTitle', () => {
  it('appends the document number to the label of the source', () => {
    expect(formatMovementTitle({ source: 'order', document_number: 12 })).toBe(
      'Заказ-наряд №\u00A012',
    );
  });

  it('returns a generic title for an unknown source', () => {
    const source = 'transfer' as MovementSource;

    expect(formatMovementTitle({ source, document_number: null })).toBe('Движение товара');
  });
});

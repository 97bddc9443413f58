import type { MessageStatus } from '@domkrat/core/messages/schemas';
import { getStatusAppearance } from './messageLabels';

describe('getStatusAppearance', () => {
  it('labels an unknown status as neutral instead of sent', () => {
    const status = 'scheduled' as MessageStatus;

    expect(getStatusAppearance({ status, delivery_status: null, failure_reason: null })).toEqual({
      label: 'Другой статус',
      tone: 'neutral',
    });
  });
});

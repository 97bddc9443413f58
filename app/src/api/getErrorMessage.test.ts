import type { ResponseCode } from '@domkrat/core/api/codes';
import { ApiError } from './ApiError';
import { getErrorMessage } from './getErrorMessage';

describe('getErrorMessage', () => {
  it('returns the generic Russian text for an unknown code', () => {
    const error = new ApiError(
      409,
      'warranty_expired' as ResponseCode,
      'warranty_until is in the past',
    );

    expect(getErrorMessage(error)).toBe('Что-то пошло не так. Повторите попытку.');
  });
});

import { ApiError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { showErrorToast } from '../../../stores/toastStore';

const TILL_ERROR_CODES = ['shift_not_open', 'insufficient_cash'];

/** Shows a rejected outflow of till cash beside a form field, and any other error as a toast. */
export function reportTillError(error: unknown, setFieldError: (message: string) => void): void {
  if (error instanceof ApiError && TILL_ERROR_CODES.includes(error.code)) {
    setFieldError(getErrorMessage(error));
  } else {
    showErrorToast(error);
  }
}

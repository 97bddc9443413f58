import type { ReplaceCodeInput } from '@domkrat/core/marking/schemas';
import { useRef, useState } from 'react';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { buildReplaceCodeRequest } from '../services/receiptRequests';
import { showRetryOutcome } from './useReceiptRetry';

interface CodeReplacement {
  /** Resolves to false after setting `errorMessage`. */
  replaceCode: (change: Omit<ReplaceCodeInput, 'marking_code'>) => Promise<boolean>;
  errorMessage: string | undefined;
  isSending: boolean;
}

export function useCodeReplacement(documentId: string, marking_code: string): CodeReplacement {
  const [errorMessage, setErrorMessage] = useState<string>();
  const isLocked = useRef(false);
  const { sendWrite, isSending } = useOnlineWrite(
    (body: ReplaceCodeInput) => buildReplaceCodeRequest(documentId, body),
    { onError: (error) => setErrorMessage(getErrorMessage(error)) },
  );

  async function replaceCode(change: Omit<ReplaceCodeInput, 'marking_code'>): Promise<boolean> {
    // The camera keeps reporting codes while the request is in flight.
    if (isLocked.current) {
      return false;
    }

    isLocked.current = true;
    setErrorMessage(undefined);
    const response = await sendWrite({ ...change, marking_code });
    isLocked.current = false;

    if (response) {
      showRetryOutcome(response.data);
    }
    return !!response;
  }

  return { replaceCode, errorMessage, isSending };
}

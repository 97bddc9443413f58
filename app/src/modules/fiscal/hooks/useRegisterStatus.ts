import type { RegisterStatus } from '@domkrat/core/fiscal/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { buildGetRegisterStatusRequest } from '../services/receiptRequests';

interface RegisterStatusCheck {
  query: UseQueryResult<RegisterStatus>;
  /** Requests the status again and reports a failed request. */
  checkRegister: () => Promise<unknown>;
  isChecking: boolean;
}

export function useRegisterStatus(): RegisterStatusCheck {
  const query = useServerQuery(buildGetRegisterStatusRequest());
  const { runAction, isRunning } = useAsyncAction();

  return {
    query,
    checkRegister: () => runAction(() => query.refetch({ throwOnError: true })),
    isChecking: isRunning,
  };
}

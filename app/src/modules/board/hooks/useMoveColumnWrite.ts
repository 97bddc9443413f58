import { useOnlineWrite, type OnlineWrite } from '../../../api/useOnlineWrite';
import { buildUpdateColumnRequest } from '../services/columnRequests';

export function useMoveColumnWrite(): OnlineWrite<{ id: string; position: number }> {
  return useOnlineWrite(({ id, position }) => buildUpdateColumnRequest(id, { position }));
}

import { noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import { useIsOnline } from '../../../sync/useCache';
import { buildPushRegistrationRequest } from '../services/notificationRequests';

/** Registers the device once per launch. A failed attempt is repeated at the next reconnection. */
export function usePushRegistration(): void {
  const { api } = useSession();
  const { getDeviceDetails } = useDevice();
  const isOnline = useIsOnline();
  const isRegistered = useRef(false);

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      await api.sendRequest(buildPushRegistrationRequest(await getDeviceDetails()));
      isRegistered.current = true;
    }

    if (isOnline && !isRegistered.current) {
      registerDevice().catch(noop);
    }
  }, [api, getDeviceDetails, isOnline]);
}

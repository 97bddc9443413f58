import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import { useIsOnline } from '../../../sync/useCache';
import { buildPushRegistrationRequest } from '../services/notificationRequests';

/** Registers the device once per launch. A failed attempt is repeated at the next reconnection. */
export function PushRegistration(): null {
  const { api } = useSession();
  const { getDeviceDetails } = useDevice();
  const isOnline = useIsOnline();
  const isRegistered = useRef(false);

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      await api.sendWrite(buildPushRegistrationRequest(await getDeviceDetails()), randomUUID());
      isRegistered.current = true;
    }

    if (isOnline && !isRegistered.current) {
      registerDevice().catch(noop);
    }
  }, [api, getDeviceDetails, isOnline]);

  return null;
}

import { useState } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useDevice } from '../../../device/DeviceContext';
import { useActivityStore } from '../services/activityStore';

interface ActivitySwitch {
  isEnabled: boolean;
  isPermissionDenied: boolean;
  setEnabled: (shouldEnable: boolean) => Promise<void>;
}

export function useActivitySwitch(): ActivitySwitch {
  const { widgets } = useDevice();
  const { runAction } = useAsyncAction();
  const isEnabled = useActivityStore((state) => state.isEnabled);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    if (!shouldEnable) {
      useActivityStore.setState({ isEnabled: false });
      // The publisher is idle when the app has started offline.
      widgets.setActivity(null);
      return;
    }

    await runAction(async () => {
      const isGranted = await widgets.requestActivityPermission();
      setIsPermissionDenied(!isGranted);
      useActivityStore.setState({ isEnabled: isGranted });
    });
  }

  return { isEnabled, isPermissionDenied, setEnabled };
}

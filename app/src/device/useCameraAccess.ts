import { useEffect, useState } from 'react';
import { useDevice } from './DeviceContext';

type CameraAccess = 'requesting' | 'granted' | 'denied';

/** Asks for the camera permission when the component mounts. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useDevice();
  const [access, setAccess] = useState<CameraAccess>('requesting');

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setAccess(isGranted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, [camera]);

  return access;
}

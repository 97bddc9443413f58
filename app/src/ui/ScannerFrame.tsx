import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCameraAccess } from '../device/useCameraAccess';
import { CORNER_RADII, darkColors } from '../theme';
import { Notice } from './Notice';

interface Props {
  height: number;
  /** Tells how to continue without the camera. */
  deniedMessage: string;
  /** Rendered below the frame unless the permission is denied. */
  hint?: ReactNode;
  children: ReactNode;
}

/** Requests the camera permission and mounts `children`, the camera view, once it is granted. */
export function ScannerFrame({ height, deniedMessage, hint, children }: Props): ReactNode {
  const cameraAccess = useCameraAccess();

  if (cameraAccess === 'denied') {
    return (
      <Notice
        tone="neutral"
        icon={CameraSlashIcon}
        title="Нет доступа к камере"
        message={deniedMessage}
      />
    );
  }

  return (
    <>
      <View style={[styles.frame, { height }]}>{cameraAccess === 'granted' && children}</View>
      {hint}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: CORNER_RADII.figure,
    backgroundColor: darkColors.inset,
  },
});

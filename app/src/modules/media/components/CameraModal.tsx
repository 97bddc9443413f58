import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../../common/useAsyncAction';
import type { LocalFile, PhotoCamera } from '../../../device/deviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { darkColors } from '../../../theme';
import { Button, Column, Icon, Notice, PressableView, Row, Text } from '../../../ui';
import { FullScreenModal } from './FullScreenModal';

interface Props {
  onCapture: (file: LocalFile) => Promise<void>;
  onClose: () => void;
}

/** Stays open between shots, and reports each photo as soon as it is taken. */
export function CameraModal({ onCapture, onClose }: Props): ReactNode {
  const { PhotoCameraView } = useDevice().camera;
  const camera = useRef<PhotoCamera>(null);
  const [capturedCount, setCapturedCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const { runAction, isRunning } = useAsyncAction({ onError: () => setHasFailed(true) });

  async function capturePhoto(): Promise<void> {
    if (!camera.current) return;

    setHasFailed(false);
    await onCapture(await camera.current.capturePhoto());
    setCapturedCount(capturedCount + 1);
  }

  return (
    <FullScreenModal
      title="Камера"
      onClose={onClose}
      footer={
        <>
          {hasFailed && (
            <Notice
              tone="error"
              title="Снимок не сохранён"
              message="Проверьте свободную память телефона и снимите ещё раз."
            />
          )}
          <Row gap={20}>
            <Text fill color="secondary" aria-live="polite">
              Снято: {capturedCount}
            </Text>
            <PressableView
              aria-label="Снять"
              disabled={isRunning}
              onPress={() => runAction(capturePhoto)}
              style={[styles.shutter, isRunning && styles.busyShutter]}
            >
              <Icon icon={CameraIcon} size={30} color="onBrand" />
            </PressableView>
            <Column fill>
              <Button label="Готово" variant="outlined" isDisabled={isRunning} onPress={onClose} />
            </Column>
          </Row>
        </>
      }
    >
      <PhotoCameraView ref={camera} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkColors.brand,
  },
  busyShutter: { opacity: 0.4 },
});

import { Image } from 'expo-image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../../theme';
import { Icon } from '../../../ui';
import { useDownloadFailure } from '../hooks/useDownloadFailure';
import { useQueuedPhoto } from '../hooks/usePhotoQueue';
import { usePhotoSource } from '../hooks/usePhotoSource';
import type { PhotoVariant } from '../model/photoVariant';

interface Props {
  mediaId: string;
  /** A thumbnail is a square that fills the frame. The full photo fits inside it. */
  variant?: PhotoVariant;
  /** Must give the frame a size. */
  style: StyleProp<ViewStyle>;
}

interface PhotoProps extends Required<Omit<Props, 'style'>> {
  localUri: string | undefined;
  onError: () => void;
}

function Photo({ mediaId, variant, localUri, onError }: PhotoProps): ReactNode {
  const source = usePhotoSource(mediaId, variant, localUri);

  return (
    <Image
      source={source}
      recyclingKey={mediaId}
      contentFit={variant === 'thumbnail' ? 'cover' : 'contain'}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Shows the local file while the photo is queued. */
export function MediaImage({ mediaId, variant = 'thumbnail', style }: Props): ReactNode {
  const styles = useStyles();
  const localUri = useQueuedPhoto(mediaId)?.file.uri;
  // After a restart the download can fail before the queue has loaded the local file's entry.
  const { hasFailed, recordFailure } = useDownloadFailure(localUri ?? mediaId);

  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        <View accessible role="img" aria-label="Фото пока недоступно">
          <Icon icon={ImageBrokenIcon} color="secondary" size={variant === 'full' ? 48 : 22} />
        </View>
      ) : (
        <Photo mediaId={mediaId} variant={variant} localUri={localUri} onError={recordFailure} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
}));

import { Image, type ImageSource } from 'expo-image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSession } from '../../../session/SessionContext';
import { useSyncState } from '../../../sync/useCache';
import { createStylesHook } from '../../../theme';
import { Icon } from '../../../ui';
import { useQueuedPhoto } from '../hooks/usePhotoQueue';

interface Props {
  mediaId: string;
  /** A thumbnail is a square that fills the frame. The full photo fits inside it. */
  variant?: 'thumbnail' | 'full';
  /** Must give the frame a size. */
  style: StyleProp<ViewStyle>;
}

interface PhotoProps extends Omit<Props, 'style'> {
  localUri: string | undefined;
  onError: () => void;
}

function Photo({ mediaId, variant, localUri, onError }: PhotoProps): ReactNode {
  const { api } = useSession();
  const path = variant === 'thumbnail' ? `/media/${mediaId}/thumbnail` : `/media/${mediaId}`;

  const source = useMemo(
    (): ImageSource =>
      localUri
        ? { uri: localUri }
        : { uri: api.apiUrl + path, headers: api.getAuthorizationHeaders(), cacheKey: path },
    [api, localUri, path],
  );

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

/**
 * Shows the local file while the photo is queued. A failed download is repeated after the next sync
 * cycle, by which time the connection, the access token or the author's upload may have changed.
 */
export function MediaImage({ mediaId, variant = 'thumbnail', style }: Props): ReactNode {
  const styles = useStyles();
  const { sync } = useSession();
  const localUri = useQueuedPhoto(mediaId)?.file.uri;
  // After a restart the download can fail before the queue has loaded the local file's entry.
  const sourceKey = localUri ?? mediaId;
  const [failure, setFailure] = useState<{ sourceKey: string; cycleCount: number }>();
  const hasFailed = useSyncState(
    ({ completedCycleCount, isOnline }) =>
      failure?.sourceKey === sourceKey && (failure.cycleCount === completedCycleCount || !isOnline),
  );
  if (failure && !hasFailed) {
    setFailure(undefined);
  }

  function recordFailure(): void {
    setFailure({ sourceKey, cycleCount: sync.store.getState().completedCycleCount });
  }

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

import { useIsFocused } from '@react-navigation/native';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import { useIsOnline } from '../../../sync/useCache';
import { CORNER_RADII, createStylesHook, useThemeColors } from '../../../theme';
import { Icon, PressableView, Text, type IconComponent } from '../../../ui';
import { useVideoUrl } from '../../media/hooks/useVideoUrl';

interface PosterProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function Poster({ icon, label, onPress }: PosterProps): ReactNode {
  const styles = useStyles();

  return (
    <PressableView onPress={onPress} style={styles.poster}>
      <View style={styles.posterIcon}>
        <Icon icon={icon} size={28} weight="fill" color="onBand" />
      </View>
      <Text variant="label" color="onBand" align="center">
        {label}
      </Text>
    </PressableView>
  );
}

function Playback({ mediaId, onRetry }: { mediaId: string; onRetry: () => void }): ReactNode {
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const { data: uri, isError } = useVideoUrl(mediaId);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  if (isError || hasPlaybackFailed) {
    const reason = isOnline ? 'Видео не загрузилось' : 'Для видео нужен интернет';
    return <Poster icon={ArrowClockwiseIcon} label={`${reason}. Повторить`} onPress={onRetry} />;
  }
  if (!uri) {
    return <ActivityIndicator color={colors.onBand} style={StyleSheet.absoluteFill} />;
  }

  return (
    <Video
      source={{ uri }}
      controls
      paused={false}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={() => setHasPlaybackFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Downloads nothing until it is tapped, and stops when another screen covers it. */
export function VideoPlayer({ mediaId }: { mediaId: string }): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(0);

  function startPlayback(): void {
    setAttemptCount(attemptCount + 1);
  }

  return (
    <View style={styles.frame}>
      {attemptCount > 0 && isFocused ? (
        <Playback key={attemptCount} mediaId={mediaId} onRetry={startPlayback} />
      ) : (
        <Poster icon={PlayIcon} label="Смотреть видео" onPress={startPlayback} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: CORNER_RADII.card,
    backgroundColor: colors.band,
  },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 16 },
  posterIcon: { padding: 18, borderRadius: 32, backgroundColor: colors.bandControl },
}));

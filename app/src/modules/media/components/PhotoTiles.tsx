import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CORNER_RADII, createStylesHook, useThemeColors } from '../../../theme';
import {
  Icon,
  IconTile,
  PressableView,
  Text,
  type IconComponent,
  type PressHandler,
} from '../../../ui';
import { useQueuedPhoto } from '../hooks/usePhotoQueue';
import { MediaImage } from './MediaImage';

const UPLOAD_MARKS = {
  pending: { label: 'ждёт отправки', icon: CloudArrowUpIcon, tone: 'brand' },
  rejected: { label: 'не отправлено', icon: WarningCircleIcon, tone: 'error' },
} as const;

interface TileProps {
  label: string;
  onPress: PressHandler;
}

export function PhotoTile({ photoId, label, onPress }: TileProps & { photoId: string }): ReactNode {
  const styles = useStyles();
  const queuedPhoto = useQueuedPhoto(photoId);
  const mark = queuedPhoto && UPLOAD_MARKS[queuedPhoto.status];

  return (
    <PressableView aria-label={mark ? `${label}, ${mark.label}` : label} onPress={onPress}>
      <MediaImage mediaId={photoId} style={styles.tile} />
      {mark && (
        <View style={styles.mark}>
          <IconTile icon={mark.icon} tone={mark.tone} size={26} />
        </View>
      )}
    </PressableView>
  );
}

export function AddPhotoTile({
  icon,
  label,
  isLoading = false,
  onPress,
}: TileProps & { icon: IconComponent; isLoading?: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();

  return (
    <PressableView disabled={isLoading} onPress={onPress} style={[styles.tile, styles.addTile]}>
      {isLoading ? (
        <ActivityIndicator color={colors.brandText} />
      ) : (
        <Icon icon={icon} color="brandText" />
      )}
      <Text variant="caption" color="brandText" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </PressableView>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: 76, height: 76, borderRadius: CORNER_RADII.row },
  addTile: {
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  mark: { position: 'absolute', right: 4, bottom: 4 },
}));

import type { Plate } from '@domkrat/core/clients/plates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../../theme';
import { Badge, Text } from '../../../ui';

export function PlateBadge({ vehicle: { plate, plate_format } }: { vehicle: Plate }): ReactNode {
  const styles = useStyles();
  const isRussian = plate_format === 'ru';

  if (plate === '') {
    return <Badge tone="neutral" label="Без номера" />;
  }

  return (
    <View accessible role="img" aria-label={plate} style={styles.frame}>
      <Text variant="strong" maxFontSizeMultiplier={1.2} style={styles.series}>
        {isRussian ? `${plate.slice(0, 1)} ${plate.slice(1, 4)} ${plate.slice(4, 6)}` : plate}
      </Text>
      {isRussian && (
        <View style={styles.region}>
          <Text allowFontScaling={false} style={styles.regionCode}>
            {plate.slice(6)}
          </Text>
          <Text allowFontScaling={false} style={styles.countryCode}>
            RUS
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    borderWidth: 1.2,
    borderColor: colors.text,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
  series: { paddingHorizontal: 6, paddingVertical: 1, letterSpacing: 0.4 },
  region: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderLeftWidth: 1.2,
    borderColor: colors.text,
  },
  regionCode: { fontSize: 12, lineHeight: 13, fontWeight: '700' },
  countryCode: { fontSize: 7, lineHeight: 8, fontWeight: '700' },
}));

import type { ReactNode } from 'react';
import { ActivityIndicator, StatusBar } from 'react-native';
import { useThemeColors } from '../../../theme';
import { Column } from '../../../ui';
import { Logo } from '../components/Logo';

export function LaunchScreen(): ReactNode {
  const colors = useThemeColors();

  return (
    <Column fill gap={24} align="center" justify="center" style={{ backgroundColor: colors.band }}>
      <StatusBar barStyle="light-content" />
      <Logo size={120} />
      <ActivityIndicator aria-label="Загрузка данных" color={colors.onBand} />
    </Column>
  );
}

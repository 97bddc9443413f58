import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useThemeStore } from '../stores/themeStore';
import { IsDarkThemeContext } from './useThemeColors';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme();
  const preference = useThemeStore((state) => state.preference);
  const scheme = preference === 'system' ? systemScheme : preference;

  return <IsDarkThemeContext value={scheme === 'dark'}>{children}</IsDarkThemeContext>;
}

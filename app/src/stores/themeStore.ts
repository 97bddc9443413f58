import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { appStorage } from '../common/appStorage';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeState {
  preference: ThemePreference;
}

export const useThemeStore = create<ThemeState>()(
  persist((): ThemeState => ({ preference: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => appStorage),
  }),
);

import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { appStorage } from '../../../common/appStorage';

interface ActivityState {
  isEnabled: boolean;
}

/** This phone's opt-in for the live activity or the ongoing notification. */
export const useActivityStore = create<ActivityState>()(
  persist((): ActivityState => ({ isEnabled: false }), {
    name: 'order-activity',
    storage: createJSONStorage(() => appStorage),
  }),
);

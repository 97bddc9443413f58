import type { WidgetAdapter } from '@domkrat/app/device/widgetAdapter';
import { noop } from 'es-toolkit';

const SNAPSHOT_KEY = 'widgetSnapshot';
const ACTIVITY_KEY = 'orderActivity';

/** Keeps the content in localStorage, where end-to-end tests read it. */
export const fakeWidgets: WidgetAdapter = {
  setSnapshot: (snapshot) => localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot)),
  setActivity: (activity) => localStorage.setItem(ACTIVITY_KEY, JSON.stringify(activity)),

  clearContent() {
    localStorage.removeItem(SNAPSHOT_KEY);
    localStorage.removeItem(ACTIVITY_KEY);
  },

  requestActivityPermission: () =>
    Promise.resolve(localStorage.getItem('activityPermission') !== 'denied'),
  setNavigationReady: noop,
};

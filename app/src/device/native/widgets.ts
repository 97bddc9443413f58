import { PermissionsAndroid, Platform } from 'react-native';
import type { WidgetAdapter } from '../widgetAdapter';
import WidgetBridge from './specs/NativeWidgetBridge';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export const widgets: WidgetAdapter = {
  setSnapshot: (snapshot) => WidgetBridge.setSnapshot(JSON.stringify(snapshot)),

  setActivity: (activity) =>
    activity ? WidgetBridge.showActivity(JSON.stringify(activity)) : WidgetBridge.endActivity(),

  clearContent() {
    WidgetBridge.clearSnapshot();
    WidgetBridge.endActivity();
  },

  async requestActivityPermission() {
    if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
    return WidgetBridge.isActivityAllowed();
  },

  setNavigationReady: (isReady) => WidgetBridge.setNavigationReady(isReady),
};

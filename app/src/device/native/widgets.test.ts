import { PermissionsAndroid, Platform } from 'react-native';
import WidgetBridge from './specs/NativeWidgetBridge';
import { widgets } from './widgets';

jest.mock('./specs/NativeWidgetBridge', () => ({
  clearSnapshot: jest.fn(),
  endActivity: jest.fn(),
  isActivityAllowed: async () => true,
}));

afterEach(() => jest.restoreAllMocks());

describe('widgets', () => {
  it('clears both the snapshot and the activity', () => {
    widgets.clearContent();

    expect(WidgetBridge.clearSnapshot).toHaveBeenCalled();
    expect(WidgetBridge.endActivity).toHaveBeenCalled();
  });

  it.each([
    { apiLevel: 32, requestCount: 0 },
    { apiLevel: 33, requestCount: 1 },
  ])(
    'makes $requestCount permission requests at Android API level $apiLevel',
    async ({ apiLevel, requestCount }) => {
      const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
      jest.replaceProperty(Platform, 'OS', 'android');
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

      await widgets.requestActivityPermission();

      expect(request).toHaveBeenCalledTimes(requestCount);
    },
  );
});

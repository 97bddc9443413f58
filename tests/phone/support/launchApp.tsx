import { App } from '@domkrat/app/App';
import { render } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { server } from './serverRequests';

function createFakeDevice(tokens: object | null) {
  return {
    tokenStorage: {
      readTokens: async () => tokens,
      writeTokens: jest.fn().mockResolvedValue(undefined),
      readDeviceToken: jest.fn().mockResolvedValue(undefined),
      writeDeviceToken: jest.fn().mockResolvedValue(undefined),
      clearTokens: jest.fn().mockResolvedValue(undefined),
    },
    camera: { requestPermission: async () => true, BarcodeScannerView: View },
    files: {},
    pickers: {},
    widgets: {
      setSnapshot: jest.fn(),
      setActivity: jest.fn(),
      clearContent: jest.fn(),
      setNavigationReady: jest.fn(),
    },
    getDeviceDetails: async () => ({
      name: 'Test phone',
      appVersion: '1.0.0',
      platform: 'test',
      installationId: 'test',
    }),
    recordError: jest.fn(),
  };
}

/** Renders the app, signed in with `tokens` unless they are null, and returns its fake device. */
export function launchApp(tokens: object | null, linkPath?: string) {
  const device = createFakeDevice(tokens);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(linkPath ? `domkrat://${linkPath}` : null);

  render(<App apiUrl={server.apiUrl} device={device} />);
  return device;
}

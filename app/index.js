// `expo` installs the standard URL, TextDecoder and structuredClone, which Hermes lacks.
import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { configureReachability } from './src/device/native/configureReachability';
import { startCrashReporting } from './src/device/native/crashReporting';
import { createNativeAdapters } from './src/device/native/createNativeAdapters';
import { deleteExpiredFiles } from './src/device/native/temporaryFiles';

// babel.config.js replaces this expression with the validated build setting.
const apiUrl = process.env.DOMKRAT_API_URL;

const recordError = startCrashReporting(() => require('@react-native-firebase/crashlytics'));
const device = createNativeAdapters(recordError);
configureReachability(apiUrl);
void deleteExpiredFiles();

AppRegistry.registerComponent('main', () => () => createElement(App, { apiUrl, device }));

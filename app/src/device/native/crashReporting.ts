import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { noop } from 'es-toolkit';
import { TurboModuleRegistry } from 'react-native';

type CrashlyticsModule = Pick<typeof Crashlytics, 'getCrashlytics' | 'recordError'>;

/** Keeps the error's type and stack frames. Its message can quote a name, a phone or a plate. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }

  const stackLines = (error.stack ?? '').split('\n');
  const messageLineCount = error.message.split('\n').length;
  const frames = stackLines.slice(messageLineCount).filter((line) => /^\s+at /.test(line));

  return Object.assign(new Error(error.name), { stack: [error.name, ...frames].join('\n') });
}

/**
 * Starts reporting uncaught errors and returns the function that reports caught ones.
 * `loadModule` is called only in a build that links Firebase.
 */
export function startCrashReporting(loadModule: () => CrashlyticsModule): (error: Error) => void {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return noop;
  }

  const { getCrashlytics, recordError } = loadModule();
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) {
    return noop;
  }

  function reportError(error: unknown): void {
    recordError(crashlytics, redactError(error));
  }

  // The handler that getCrashlytics installs uploads the message and ignores `isFatal`.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportCrash(redactError(error), isFatal) : reportError(error),
  );

  return reportError;
}

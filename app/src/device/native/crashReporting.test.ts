import { TurboModuleRegistry } from 'react-native';
import { startCrashReporting } from './crashReporting';

const errorWithPersonalData = Object.assign(new TypeError('Client +79161234567\n  at Ленина, 5'), {
  stack: 'TypeError: Client +79161234567\n  at Ленина, 5\n    at saveClient (index.bundle:1:20)',
});
const expectedStack = 'TypeError\n    at saveClient (index.bundle:1:20)';

function startWithFirebase() {
  let globalHandler = jest.fn();
  const firebaseHandler = globalHandler;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});

  const firebase = {
    getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
    recordError: jest.fn(),
  };
  return { firebase, firebaseHandler, recordError: startCrashReporting(() => firebase) };
}

describe('startCrashReporting', () => {
  it('does not load Firebase when its native module is not linked', () => {
    jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);
    const loadModule = jest.fn();

    startCrashReporting(loadModule)(errorWithPersonalData);

    expect(loadModule).not.toHaveBeenCalled();
  });

  it('reports a caught error without its message', () => {
    const { firebase, recordError } = startWithFirebase();

    recordError(errorWithPersonalData);

    const [, { message, stack }] = firebase.recordError.mock.lastCall;
    expect({ message, stack }).toEqual({ message: 'TypeError', stack: expectedStack });
  });

  it('reports an uncaught error without its message', () => {
    const { firebaseHandler } = startWithFirebase();

    ErrorUtils.getGlobalHandler()(errorWithPersonalData, true);

    const [{ message, stack }] = firebaseHandler.mock.lastCall;
    expect({ message, stack }).toEqual({ message: 'TypeError', stack: expectedStack });
  });

  it('records a non-fatal error without calling the handler that ends the app', () => {
    const { firebase, firebaseHandler } = startWithFirebase();

    ErrorUtils.getGlobalHandler()(errorWithPersonalData, false);

    expect(firebase.recordError).toHaveBeenCalledTimes(1);
    expect(firebaseHandler).not.toHaveBeenCalled();
  });

  it('reports only the type of a thrown value that is not an Error', () => {
    const { firebaseHandler } = startWithFirebase();

    ErrorUtils.getGlobalHandler()('+79161234567', true);

    expect(firebaseHandler.mock.lastCall[0].message).toBe('A value of type string was thrown');
  });
});

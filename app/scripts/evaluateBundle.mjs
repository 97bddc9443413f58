import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

const SCREEN = { width: 360, height: 640, scale: 2, fontScale: 1 };

/** The constants that React Native reads while it starts. */
const MODULE_CONSTANTS = {
  DeviceInfo: { Dimensions: { window: SCREEN, screen: SCREEN } },
  SourceCode: { scriptURL: 'file:///index.bundle' },
};

/** Optional modules that a release without Firebase credentials does not link. */
const MISSING_MODULE_PATTERN = /RNFB|DevSettings|DevLauncher|ExpoGo|ExpoUpdates/;

/** Returns a value whose every other property, call and construction gives another stub. */
function createStub(properties = {}) {
  return new Proxy(function NativeStub() {}, {
    get(target, name) {
      if (Object.hasOwn(properties, name)) return properties[name];
      if (name === Symbol.toPrimitive) return () => '';
      if (typeof name === 'symbol') return undefined;
      return (target[name] ??= createStub());
    },
    apply: () => createStub(),
  });
}

function createModuleStub(name) {
  if (MISSING_MODULE_PATTERN.test(name)) return undefined;
  // A flag without a native value takes its default.
  if (name.includes('FeatureFlags')) return new Proxy({}, { get: () => () => undefined });

  const constants = createStub(MODULE_CONSTANTS[name]);
  return createStub({ getConstants: () => constants });
}

/** The globals that Hermes and the native modules provide. No timer ever fires. */
function createNativeGlobals() {
  const nativeModules = new Proxy(
    {},
    { get: (modules, name) => (modules[name] ??= createModuleStub(name)) },
  );

  return {
    TextEncoder,
    RN$Bridgeless: true,
    RN$registerCallableModule: createStub(),
    // React Native catches an error of the entry module and passes it here.
    RN$handleException(error) {
      throw error;
    },
    nativeModuleProxy: nativeModules,
    nativeFabricUIManager: createStub(),
    __nativeComponentRegistry__hasComponent: () => true,
    expo: createStub({ modules: nativeModules }),
    NitroModulesProxy: createStub(),
    __workletsModuleProxy: createStub(),
    __reanimatedModuleProxy: createStub(),
    setTimeout: createStub(),
    clearTimeout: createStub(),
    setInterval: createStub(),
    clearInterval: createStub(),
    requestAnimationFrame: createStub(),
    cancelAnimationFrame: createStub(),
  };
}

/** Metro numbers the modules in the order of `modulePaths`, from the entry module. */
function listAppModuleIds(modulePaths) {
  return modulePaths
    .slice(modulePaths.indexOf(path.join('app', 'index.js')))
    .flatMap((modulePath, id) => (modulePath.includes('node_modules') ? [] : id));
}

/**
 * Runs a release bundle against stub native modules, without Node's globals, and returns the names
 * of the components that it registers. `modulePaths` are relative to the repository root.
 */
export function evaluateBundle(modulePaths, bundleText) {
  const context = createContext(createNativeGlobals());
  runInContext(bundleText, context, { filename: 'index.bundle', displayErrors: false });

  // Inlined `require` calls defer most modules until their first use.
  for (const id of listAppModuleIds(modulePaths)) {
    context.__r(id);
  }
  return context.RN$AppRegistry.getAppKeys();
}

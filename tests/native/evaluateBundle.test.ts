import { describe, expect, it } from 'vitest';
import { evaluateBundle } from '../../app/scripts/evaluateBundle.mjs';

const modulePaths = ['__prelude__', 'app/index.js', 'app/src/Screen.tsx'];

function buildBundle(screenSource: string) {
  return `
    var modules = [() => {}, () => { ${screenSource} }];
    var __r = (id) => modules[id]();
    var RN$AppRegistry = { getAppKeys: () => ['main'] };
  `;
}

describe('evaluateBundle', () => {
  it('returns the registered components of a bundle that calls a native module', () => {
    const bundleText = buildBundle('nativeModuleProxy.WidgetBridge.clearSnapshot();');

    expect(evaluateBundle(modulePaths, bundleText)).toEqual(['main']);
  });

  it("throws when a lazily loaded module uses one of Node's globals", () => {
    const bundleText = buildBundle("Buffer.from('');");

    expect(() => evaluateBundle(modulePaths, bundleText)).toThrow('Buffer is not defined');
  });
});

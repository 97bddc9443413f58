import path from 'node:path';
import {
  buildOrderActivity,
  buildWidgetSnapshot,
} from '@domkrat/app/modules/widgets/model/widgetSnapshot';
import type { WidgetSource } from '@domkrat/app/modules/widgets/model/widgetSource';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser.js';
import { describe, expect, it } from 'vitest';
import { APP_DIRECTORY, listCaptures, readAppFile, readAppFiles } from './appFiles';

const source: WidgetSource = {
  timeZone: 'Europe/Moscow',
  clockOffsetMs: 0,
  revenueByDate: {},
  openOrders: [
    {
      id: '1',
      number: 1,
      status: 'open',
      created_at: '',
      getVehicleName: () => 'Lada',
      columnTitle: 'Приём',
    },
  ],
  openShift: undefined,
};

describe('JSON keys', () => {
  const json = JSON.stringify([buildWidgetSnapshot(source, 0), buildOrderActivity(source, 0)]);
  const publishedKeys = listCaptures(json, /"(\w+)":/g);

  it('equal the properties that Swift decodes', () => {
    const swiftText = readAppFiles(
      'ios/Shared/WidgetSnapshot.swift',
      'ios/Shared/OrderActivity.swift',
    );

    expect(listCaptures(swiftText, /^ +let (\w+):/gm)).toEqual(publishedKeys);
  });

  it('equal the keys that Kotlin reads, except for those that only iOS uses', () => {
    const keyPattern = /\b(?:get(?:String|Int|Long|JSON\w+)|REVENUE|ORDERS|TILL)\(\s*"(\w+)"/g;

    expect(listCaptures(readAppFiles('android/*.kt'), keyPattern)).toEqual(
      publishedKeys.filter((key) => key !== 'speech' && key !== 'link'),
    );
  });
});

describe('TurboModule spec', () => {
  const specPath = path.join(APP_DIRECTORY, 'src/device/native/specs/NativeWidgetBridge.ts');
  const { moduleName, spec } = new TypeScriptParser().parseFile(specPath).modules
    .NativeWidgetBridge;
  const methodNames = spec.methods.map(({ name }) => name).sort();
  const objectiveCText = readAppFile('ios/Domkrat/RCTWidgetBridge.mm');

  it('is implemented in Kotlin', () => {
    expect(listCaptures(readAppFiles('*/WidgetBridgeModule.kt'), /override fun (\w+)/g)).toEqual(
      methodNames,
    );
  });

  it('is implemented in Objective-C++', () => {
    expect(listCaptures(objectiveCText, /^- \(void\)(\w+)/gm)).toEqual(methodNames);
  });

  it('is mapped to its Objective-C++ class in codegenConfig', () => {
    const [className] = listCaptures(objectiveCText, /@implementation (\w+)/g);
    const { codegenConfig } = JSON.parse(readAppFile('package.json'));

    expect(codegenConfig.ios.modulesProvider).toEqual({ [moduleName]: className });
  });
});

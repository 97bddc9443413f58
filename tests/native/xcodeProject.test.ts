import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { APP_VERSION } from '@domkrat/app/api/appVersion';
import { VOICE_SHORTCUTS } from '@domkrat/app/modules/widgets/model/widgetLabels';
import { difference, flattenObject, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { listAppFiles, listCaptures, readAppFile, readAppFiles, readPlist } from './appFiles';

const { objects, rootObject } = parse(readAppFile('ios/Domkrat.xcodeproj/project.pbxproj'));
const appInfo = readPlist('ios/Domkrat/Info.plist');

function getObject(id: string) {
  return objects[id];
}

function getTarget(targetName: string) {
  return getObject(rootObject)
    .targets.map(getObject)
    .find(({ name }) => name === targetName);
}

function listPhaseFiles(targetName: string, phaseType: string) {
  const phase = getTarget(targetName)
    .buildPhases.map(getObject)
    .find(({ isa }) => isa === phaseType);
  const references = phase.files.map((id) => getObject(getObject(id).fileRef));
  return references.map((reference) => reference.path ?? reference.name).sort();
}

function listSettingValues(targetName: string, settingName: string) {
  const { buildConfigurations } = getObject(getTarget(targetName).buildConfigurationList);
  return [...new Set(buildConfigurations.map((id) => getObject(id).buildSettings[settingName]))];
}

/** Lists the files of a target's directory and of Shared. An asset catalogue counts as one file. */
function listTargetFiles(targetName: string, extensions: string[]) {
  const filePaths = listAppFiles(`ios/${targetName}`, 'ios/Shared').map((filePath) =>
    path.relative('ios', filePath).replace(/(\.xcassets)\/.*/, '$1'),
  );
  return uniq(filePaths).filter((filePath) => extensions.includes(path.extname(filePath)));
}

/** Lists the images, icons and colours of the catalogues that a target bundles. */
function listAssetNames(targetName: string) {
  return listPhaseFiles(targetName, 'PBXResourcesBuildPhase')
    .filter((filePath) => filePath.endsWith('.xcassets'))
    .flatMap((cataloguePath) => listAppFiles(`ios/${cataloguePath}/*/Contents.json`))
    .map((filePath) => path.parse(path.dirname(filePath)).name);
}

describe('Xcode project', () => {
  it('defines every object that it references', () => {
    const referencedIds = Object.values(flattenObject(objects)).filter((value) =>
      /^[0-9A-F]{24}$/.test(value),
    );

    expect(uniq([rootObject, ...referencedIds]).sort()).toEqual(Object.keys(objects).sort());
  });

  it('has the version of the app package', () => {
    const versions = Object.values(objects).flatMap(
      ({ buildSettings }) => buildSettings?.MARKETING_VERSION ?? [],
    );

    expect(uniq(versions)).toEqual([APP_VERSION]);
  });

  it('builds the widget extension before the app', () => {
    const dependencies = getTarget('Domkrat').dependencies.map(getObject);

    expect(dependencies.map(({ target }) => getObject(target).name)).toEqual(['DomkratWidgets']);
  });

  it('embeds the widget extension in the app', () => {
    expect(listPhaseFiles('Domkrat', 'PBXCopyFilesBuildPhase')).toEqual(['DomkratWidgets.appex']);
  });

  it('bundles the app icon and the assets of the launch screen', () => {
    const assetNames = [
      ...listSettingValues('Domkrat', 'ASSETCATALOG_COMPILER_APPICON_NAME'),
      ...Object.values(appInfo.UILaunchScreen),
    ];

    expect(difference(assetNames, listAssetNames('Domkrat'))).toEqual([]);
  });
});

describe('Info.plist of the app', () => {
  it.each(['Camera', 'Microphone', 'PhotoLibrary'])(
    'describes its use of the %s API',
    (apiName) => {
      expect(appInfo[`NS${apiName}UsageDescription`]).toMatch(/^[А-Я].+\.$/);
    },
  );

  it('registers the domkrat scheme', () => {
    expect(appInfo.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['domkrat'] }]);
  });
});

describe.each([
  ['Domkrat', 'ru.domkrat.app'],
  ['DomkratWidgets', 'ru.domkrat.app.widgets'],
])('target %s', (targetName, bundleId) => {
  it(`has bundle identifier ${bundleId}`, () => {
    expect(listSettingValues(targetName, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual([bundleId]);
  });

  it('compiles the sources of its directory and of Shared', () => {
    expect(listPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listTargetFiles(targetName, ['.swift', '.m', '.mm']),
    );
  });

  it('bundles the resources of its directory and of Shared', () => {
    const resourcePaths = listTargetFiles(targetName, ['.xcassets', '.xcprivacy', '.storyboard']);

    expect(difference(resourcePaths, listPhaseFiles(targetName, 'PBXResourcesBuildPhase'))).toEqual(
      [],
    );
  });

  it('bundles every colour that its Swift code names', () => {
    const colorNames = listCaptures(
      readAppFiles(`ios/${targetName}/*.swift`),
      /Color\((?:named: )?"(\w+)"/g,
    );

    expect(difference(colorNames, listAssetNames(targetName))).toEqual([]);
  });

  it('is entitled to the App Group of the snapshot store', () => {
    const [entitlementsPath] = listSettingValues(targetName, 'CODE_SIGN_ENTITLEMENTS');

    expect(readPlist(`ios/${entitlementsPath}`)['com.apple.security.application-groups']).toEqual(
      listCaptures(readAppFile('ios/Shared/SnapshotStore.swift'), /suiteName: "(.+)"/g),
    );
  });
});

describe('voice shortcuts', () => {
  // A strings file is the body of a dictionary in the format of the project file.
  const stringsText = readAppFile('ios/Domkrat/ru.lproj/AppShortcuts.strings');
  const translations = parse(`{${stringsText.replaceAll('${applicationName}', 'Домкрат')}}`);

  it('bundles the translations in the app', () => {
    expect(listPhaseFiles('Domkrat', 'PBXResourcesBuildPhase')).toContain('AppShortcuts.strings');
  });

  it('translates every phrase', () => {
    const source = readAppFile('ios/Domkrat/ShopShortcuts.swift').replaceAll(
      '\\(.applicationName)',
      'Домкрат',
    );

    expect(Object.keys(translations).sort()).toEqual(
      listCaptures(source, /"([\w ]*Домкрат[\w ]*)"/g),
    );
  });

  it('registers every phrase that the widgets screen lists', () => {
    const listedPhrases = VOICE_SHORTCUTS.map(({ phrase }) => phrase.replace(',', ''));

    expect(Object.values(translations)).toEqual(expect.arrayContaining(listedPhrases));
  });
});

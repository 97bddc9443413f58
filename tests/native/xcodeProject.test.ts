import { parse } from '@bacons/xcode/json';
import { VOICE_SHORTCUTS } from '@domkrat/app/modules/widgets/model/widgetLabels';
import { describe, expect, it } from 'vitest';
import { listAppFiles, listCaptures, readAppFile, readAppFiles, readPlist } from './appFiles';

const projectText = readAppFile('ios/Domkrat.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);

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

describe('Xcode project', () => {
  it('defines every object that it references', () => {
    expect(listCaptures(projectText, /\b([0-9A-F]{24})\b/g)).toEqual(Object.keys(objects).sort());
  });

  it('builds the widget extension before the app', () => {
    const dependencies = getTarget('Domkrat').dependencies.map(getObject);

    expect(dependencies.map(({ target }) => getObject(target).name)).toEqual(['DomkratWidgets']);
  });

  it('embeds the widget extension in the app', () => {
    expect(listPhaseFiles('Domkrat', 'PBXCopyFilesBuildPhase')).toEqual(['DomkratWidgets.appex']);
  });

  it('defines every colour that Swift code names', () => {
    const definedNames = listCaptures(listAppFiles('ios/Shared').join('\n'), /(\w+)\.colorset/g);

    expect(listCaptures(readAppFiles('*.swift'), /Color\((?:named: )?"(\w+)"/g)).toEqual(
      definedNames,
    );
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
    const expectedPaths = listAppFiles(
      `ios/${targetName}/*.swift`,
      `ios/${targetName}/*.mm`,
      'ios/Shared/*.swift',
    );
    const compiledPaths = listPhaseFiles(targetName, 'PBXSourcesBuildPhase');

    expect(compiledPaths.map((filePath) => `ios/${filePath}`)).toEqual(expectedPaths);
  });

  it('bundles the colours and its privacy manifest', () => {
    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(['Shared/Colors.xcassets', `${targetName}/PrivacyInfo.xcprivacy`]),
    );
  });

  it('is entitled to the App Group of the snapshot store', () => {
    const [entitlementsPath] = listSettingValues(targetName, 'CODE_SIGN_ENTITLEMENTS');

    expect(readPlist(`ios/${entitlementsPath}`)['com.apple.security.application-groups']).toEqual(
      listCaptures(readAppFile('ios/Shared/SnapshotStore.swift'), /suiteName: "(.+)"/g),
    );
  });
});

describe('voice shortcuts', () => {
  const strings = readAppFile('ios/Domkrat/ru.lproj/AppShortcuts.strings').replaceAll(
    '${applicationName}',
    'Домкрат',
  );

  it('bundles the translations in the app', () => {
    expect(listPhaseFiles('Domkrat', 'PBXResourcesBuildPhase')).toContain('AppShortcuts.strings');
  });

  it('translates every phrase', () => {
    const source = readAppFile('ios/Domkrat/ShopShortcuts.swift').replaceAll(
      '\\(.applicationName)',
      'Домкрат',
    );

    expect(listCaptures(strings, /^"(.+)" =/gm)).toEqual(
      listCaptures(source, /"([\w ]*Домкрат[\w ]*)"/g),
    );
  });

  it('registers every phrase that the widgets screen lists', () => {
    const listedPhrases = VOICE_SHORTCUTS.map(({ phrase }) => phrase.replace(',', ''));

    expect(listCaptures(strings, /= "(.+)";/g)).toEqual(expect.arrayContaining(listedPhrases));
  });
});

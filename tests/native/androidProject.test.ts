import { XMLValidator } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { listAppFiles, listCaptures, readAppFile, readAppFiles } from './appFiles';

const xmlText = readAppFiles('android/*.xml');
const kotlinText = readAppFiles('android/*.kt');

/** Lists resources as `type/name`. */
function listDefinedResources() {
  const filePaths = listAppFiles('android/app/src/main/res').join('\n');
  const matches = [
    ...filePaths.matchAll(/res\/([a-z]+)[^/]*\/(\w+)/g),
    ...xmlText.matchAll(/<(string|color|style) name="(\w+)"/g),
    ...xmlText.matchAll(/@\+(id)\/(\w+)/g),
  ];
  return matches.map(([, type, name]) => `${type}/${name}`);
}

describe('Android project', () => {
  it('has only well-formed XML files', () => {
    const malformedPaths = listAppFiles('android/*.xml').filter(
      (filePath) => XMLValidator.validate(readAppFile(filePath)) !== true,
    );

    expect(malformedPaths).toEqual([]);
  });

  it('has application id and namespace ru.domkrat.app', () => {
    const buildScript = readAppFile('android/app/build.gradle');

    expect(listCaptures(buildScript, /(?:applicationId|namespace) = "(.+)"/g)).toEqual([
      'ru.domkrat.app',
    ]);
  });

  it('defines every resource that XML files reference', () => {
    // AppCompat defines the resources with the abc_ prefix.
    const references = listCaptures(xmlText, /@([a-z]+\/(?!abc_)\w+)/g);

    expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
  });

  it('defines every resource that Kotlin code references', () => {
    const references = listCaptures(kotlinText, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) =>
      name.replace('.', '/'),
    );

    expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
  });

  it('defines every class that the manifest declares', () => {
    const declaredNames = listCaptures(xmlText, /android:name="(?:\.\w+)*\.(\w+)"/g);

    expect(listCaptures(kotlinText, /^class (\w+)/gm)).toEqual(
      expect.arrayContaining(declaredNames),
    );
  });
});

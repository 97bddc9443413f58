import path from 'node:path';
import { difference } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { listAppFiles, listCaptures, readAppFile, readAppFiles } from './appFiles';

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

function flattenElements(
  nodes,
): { tag: string; attributes: Record<string, string>; text?: string }[] {
  return nodes.flatMap(({ ':@': attributes = {}, ...content }) => {
    const [[tag, children]] = Object.entries(content);
    return Array.isArray(children)
      ? [{ tag, attributes, text: children[0]?.['#text'] }, ...flattenElements(children)]
      : [];
  });
}

/** Throws when the file is not well-formed. */
function readElements(filePath: string) {
  return flattenElements(xmlParser.parse(readAppFile(filePath), true));
}

const manifestElements = readElements('android/app/src/main/AndroidManifest.xml');
const elements = listAppFiles('android/*.xml').flatMap(readElements);
const values = elements.flatMap(({ attributes, text }) => [
  ...Object.values(attributes),
  String(text),
]);

/** Resources as `type/name`. */
const definedResources = [
  ...listAppFiles('android/app/src/main/res').map((filePath) => {
    const { dir, name } = path.parse(filePath);
    return `${path.basename(dir).split('-')[0]}/${name}`;
  }),
  ...elements.map(({ tag, attributes }) => `${tag}/${attributes.name}`),
  ...values.filter((value) => value.startsWith('@+')).map((value) => value.slice(2)),
];

function listManifestValues(attributeName: string) {
  return manifestElements.flatMap(({ attributes }) => attributes[attributeName] ?? []);
}

describe('Android project', () => {
  it('defines every resource that XML files reference', () => {
    // AppCompat defines the resources with the abc_ prefix.
    const references = values
      .filter((value) => /^@[a-z]+\/(?!abc_)/.test(value))
      .map((value) => value.slice(1));

    expect(references).toContain('mipmap/ic_launcher');
    expect(difference(references, definedResources)).toEqual([]);
  });

  it('defines every resource that Kotlin code references', () => {
    const references = listCaptures(readAppFiles('android/*.kt'), /(?<![\w.])R\.(\w+\.\w+)/g).map(
      (name) => name.replace('.', '/'),
    );

    expect(difference(references, definedResources)).toEqual([]);
  });

  it('defines every class that the manifest declares', () => {
    const declaredNames = listManifestValues('android:name')
      .filter((name) => name.startsWith('.'))
      .map((name) => name.split('.').at(-1));
    const definedNames = listCaptures(readAppFiles('android/*.kt'), /^class (\w+)/gm);

    expect(declaredNames).toContain('MainActivity');
    expect(difference(declaredNames, definedNames)).toEqual([]);
  });

  it('registers the domkrat scheme', () => {
    expect(listManifestValues('android:scheme')).toEqual(['domkrat']);
  });
});

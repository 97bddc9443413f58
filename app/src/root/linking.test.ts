import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getStateFromPath } from '@react-navigation/native';
import { linking } from './linking';

describe('linking', () => {
  it.each(['ios/Shared/AppLink.swift', 'android/app/src/main/java/ru/domkrat/app/AppLinks.kt'])(
    'resolves every link of %s to a screen',
    (filePath) => {
      const source = readFileSync(path.join(__dirname, '../..', filePath), 'utf8');
      const linkPaths = Array.from(source.matchAll(/"domkrat:\/\/(.*)"/g), (match) => match[1]);

      expect(linkPaths).toContain('board');
      expect(linkPaths.filter((link) => !getStateFromPath(link, linking.config))).toEqual([]);
    },
  );
});

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist, { type PlistObject } from 'plist';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');

/** Lists paths relative to app/, without ignored files such as Pods and build output. */
export function listAppFiles(...pathspecs: string[]) {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', ...pathspecs];
  const output = execFileSync('git', gitArguments, { cwd: APP_DIRECTORY, encoding: 'utf8' });
  return output.trim().split('\n').sort();
}

export function readAppFile(relativePath: string) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

export function readAppFiles(...pathspecs: string[]) {
  return listAppFiles(...pathspecs)
    .map(readAppFile)
    .join('\n');
}

export function readPlist(relativePath: string) {
  return plist.parse(readAppFile(relativePath)) as PlistObject;
}

/** Returns the sorted distinct values of the first capture group, and throws when there are none. */
export function listCaptures(text: string, pattern: RegExp) {
  const captures = Array.from(text.matchAll(pattern), (match) => match[1]);
  if (captures.length === 0) {
    throw new Error(`Pattern ${pattern} has no matches`);
  }
  return [...new Set(captures)].sort();
}

import { without } from 'es-toolkit';

/** Returns the first word of `name` that no other of `allNames` contains, or else the whole name. */
export function formatShortName(name: string, allNames: readonly string[]): string {
  const otherWords = without(allNames, name).join(' ').split(' ');
  return name.split(' ').find((word) => !otherWords.includes(word)) ?? name;
}

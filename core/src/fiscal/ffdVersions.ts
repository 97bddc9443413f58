// A register reports its fiscal document format (FFD) as 1.05, 1.1, 1.2 or `unknown`.

export function supportsCorrections(ffdVersion: string): boolean {
  return ffdVersion !== '1.05';
}

export function supportsMarking(ffdVersion: string): boolean {
  return ffdVersion !== '1.05' && ffdVersion !== '1.1';
}

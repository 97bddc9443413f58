/**
 * Returns the entry of an enum value that came from the server. A newer server can send a value
 * that `entries` lacks, whatever its type says; the result is then `fallback`.
 */
export function getEnumEntry<Entry, Fallback = Entry>(
  entries: Readonly<Partial<Record<string, Entry>>>,
  value: string,
  fallback: Fallback,
): Entry | Fallback {
  return entries[value] ?? fallback;
}

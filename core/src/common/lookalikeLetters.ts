export const CYRILLIC_LOOKALIKES = 'АВЕКМНОРСТУХ';
export const LATIN_LOOKALIKES = 'ABEKMHOPCTYX';
const LATIN_LOOKALIKE_PATTERN = new RegExp(`[${LATIN_LOOKALIKES}]`, 'g');

/** Replaces each upper-case Latin letter that has a Cyrillic lookalike with that lookalike. */
export function convertLookalikesToCyrillic(text: string): string {
  return text.replace(LATIN_LOOKALIKE_PATTERN, (letter) =>
    CYRILLIC_LOOKALIKES.charAt(LATIN_LOOKALIKES.indexOf(letter)),
  );
}

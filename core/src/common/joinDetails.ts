import { compact } from 'es-toolkit';

/** Joins the non-empty parts as `84 500 км · замена масла`. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

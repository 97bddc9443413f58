import type { Clock } from '@domkrat/server/services';
import type { Emulator } from './emulator';

// A type alias, unlike an interface, lets Object.values infer the element type.
export type Emulators = Record<never, Emulator>;

export async function startEmulators(clock: Clock): Promise<Emulators> {
  return {};
}

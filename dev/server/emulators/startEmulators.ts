import type { Clock } from '@domkrat/server/services';
import {
  startFiscalRegisterEmulator,
  type FiscalRegisterEmulator,
} from './fiscalRegister/startFiscalRegisterEmulator';

// A type alias, unlike an interface, lets Object.values infer the element type.
export type Emulators = {
  fiscalRegister: FiscalRegisterEmulator;
};

export async function startEmulators(clock: Clock): Promise<Emulators> {
  return {
    fiscalRegister: await startFiscalRegisterEmulator(clock),
  };
}

import type { Clock } from '@domkrat/server/services';
import {
  startFiscalRegisterEmulator,
  type FiscalRegisterEmulator,
} from './fiscalRegister/startFiscalRegisterEmulator';
import {
  startMessengerEmulator,
  type MessengerEmulator,
} from './messengers/startMessengerEmulator';
import { createPbxEmulator, type PbxEmulator } from './pbx/createPbxEmulator';

// A type alias, unlike an interface, lets Object.values infer the element type.
export type Emulators = {
  fiscalRegister: FiscalRegisterEmulator;
  messengers: MessengerEmulator;
  pbx: PbxEmulator;
};

export async function startEmulators(clock: Clock): Promise<Emulators> {
  return {
    fiscalRegister: await startFiscalRegisterEmulator(clock),
    messengers: await startMessengerEmulator(clock),
    pbx: createPbxEmulator(clock),
  };
}

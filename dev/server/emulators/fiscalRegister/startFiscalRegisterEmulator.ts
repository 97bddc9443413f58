import { randomUUID } from 'node:crypto';
import { html } from '@domkrat/core/common/html';
import { getOrganisation } from '@domkrat/server/database/organisationQueries';
import { NotFoundError } from '@domkrat/server/errors';
import { setFiscalRegister } from '@domkrat/server/modules/fiscalRegister/setFiscalRegister';
import type { Clock } from '@domkrat/server/services';
import express from 'express';
import { startLoopbackServer } from '../../loopbackServer';
import type { Emulator } from '../emulator';
import { createProtocolRouter } from './createProtocolRouter';
import { EmulatedRegister } from './EmulatedRegister';
import { createControlRouter, renderRegisterSection } from './registerControls';
import { RegisterDevice } from './RegisterDevice';

export interface FiscalRegisterEmulator extends Emulator {
  /** Returns the new register's address, with its credentials. */
  addRegister(orgId: string, timeZone: string): string;
  getRegister(orgId: string): EmulatedRegister;
}

/** Serves one in-memory register per organisation. */
export async function startFiscalRegisterEmulator(clock: Clock): Promise<FiscalRegisterEmulator> {
  const registers = new Map<string, EmulatedRegister>();
  const app = express();
  const server = await startLoopbackServer(app);

  function addRegister(orgId: string, timeZone: string): string {
    const register = new EmulatedRegister(new RegisterDevice(clock, timeZone));
    const credentials = `domkrat:${randomUUID()}`;
    const basePath = `/${randomUUID()}/api/v2`;

    registers.set(orgId, register);
    app.use(basePath, createProtocolRouter(register, credentials));
    return server.url.replace('://', `://${credentials}@`) + basePath;
  }

  function getRegister(orgId: string): EmulatedRegister {
    const register = registers.get(orgId);
    if (!register) {
      throw new NotFoundError('Register of organisation', orgId);
    }
    return register;
  }

  return {
    addRegister,
    getRegister,
    controlRouter: createControlRouter(getRegister),

    async connectOrganisation(services, orgId) {
      const { time_zone } = await getOrganisation(services.database, orgId);
      const url = addRegister(orgId, time_zone);
      // The previous register was in the memory of a stopped process, so nothing can be duplicated.
      await setFiscalRegister(services, orgId, { url }, { force: true });
      return { fiscal_register_url: url };
    },

    renderControlSection(orgId) {
      const register = registers.get(orgId);
      return register ? renderRegisterSection(orgId, register) : html``;
    },

    stop: () => server.stop(),
  };
}

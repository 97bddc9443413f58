import type { TenantContext } from '../../context';
import {
  createRegisterClient,
  registerSettingsSchema,
  type RegisterClient,
  type RegisterSettings,
} from '../../integrations/fiscalRegister/registerClient';
import { RegisterError } from '../../integrations/fiscalRegister/registerErrors';
import { findIntegrationSettings } from '../organisations/integrations';

export function findRegisterSettings(
  context: TenantContext,
): Promise<RegisterSettings | undefined> {
  return findIntegrationSettings(context, 'fiscal_register', registerSettingsSchema);
}

export async function findRegister(context: TenantContext): Promise<RegisterClient | undefined> {
  const settings = await findRegisterSettings(context);
  return settings && createRegisterClient(settings);
}

export function requireRegister(register: RegisterClient | undefined): RegisterClient {
  if (!register) {
    throw new RegisterError('register_not_configured', 'The organisation has no fiscal register');
  }
  return register;
}

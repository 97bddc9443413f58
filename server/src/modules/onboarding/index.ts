import type { ServerModule } from '../../serverModule';
import { createOrganisationCommand } from './cliCommands';

export const onboardingModule: ServerModule = { cliCommands: [createOrganisationCommand] };

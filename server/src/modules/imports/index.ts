import type { ServerModule } from '../../serverModule';
import { importCliCommand } from './importCliCommand';
import { importRoutes } from './routes';

export const importModule: ServerModule = { routes: importRoutes, cliCommands: [importCliCommand] };

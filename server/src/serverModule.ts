import type { CliCommand } from './cliCommand';
import type { Route } from './http/route';
import type { JobHandler } from './jobs/job';
import type { PeriodicTask, RunningProcess } from './jobs/periodicTasks';
import type { MergeReference } from './mergeReference';
import type { Services } from './services';
import type { SyncSource } from './syncSource';

/** What a feature contributes to the server. */
export interface ServerModule {
  routes?: Route[];
  syncSources?: SyncSource[];
  mergeReferences?: MergeReference[];
  jobHandlers?: JobHandler[];
  periodicTasks?: PeriodicTask[];
  backgroundProcesses?: ((services: Services) => Promise<RunningProcess>)[];
  cliCommands?: CliCommand[];
}

import { runChildTask } from '../../server/src/childProcesses/childTask.js';
import type { TestServer } from './testServer';

/**
 * Makes `server` run its `*.child.js` scripts without starting a process for each file.
 * The limits `parser_seconds` and `parser_memory_megabytes` then do not apply.
 */
export function parseFilesInProcess({ services }: TestServer) {
  services.executeChildTask = runChildTask;
}

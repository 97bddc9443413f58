// The entry point of the process that executeChildTask.ts starts.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import workerpool from 'workerpool';
import { BYTES_PER_MEGABYTE, runChildTask } from './childTask.js';

async function startMemoryWatchdog(limits) {
  const watchdog = new Worker(new URL('memoryWatchdog.child.js', import.meta.url), {
    workerData: { maxByteCount: limits.parser_memory_megabytes * BYTES_PER_MEGABYTE },
  });
  await once(watchdog, 'online');
}

workerpool.worker({
  async runTask(task) {
    // The script loads while the watchdog's thread starts.
    await Promise.all([startMemoryWatchdog(task.limits), import(task.scriptUrl)]);
    return runChildTask(task, workerpool.workerEmit);
  },
});

// A thread of the child process. V8's heap limit does not cover buffers, and a parser blocks the
// main thread, so only another thread can enforce a limit on the whole process.
import { workerData } from 'node:worker_threads';

const CHECK_INTERVAL_MS = 10;

setInterval(() => {
  if (process.memoryUsage.rss() > workerData.maxByteCount) {
    process.kill(process.pid, 'SIGKILL');
  }
}, CHECK_INTERVAL_MS);

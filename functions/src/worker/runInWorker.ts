import path from 'node:path';
import { once } from 'es-toolkit';
import { Piscina } from 'piscina';
import type * as workerTasks from './worker';

type Tasks = typeof workerTasks;

/** Starts the one worker thread, which gives an instance's second CPU something to do. */
const startWorker = once(
  () =>
    new Piscina({
      // The worker's entry point lies beside this file, both in the source and in a bundle.
      filename: path.join(__dirname, `worker${path.extname(__filename)}`),
      name: 'renderStrands' satisfies keyof Tasks,
      minThreads: 1,
      maxThreads: 1,
      // Tasks are sent at once; the main thread may be too busy to send the next one later.
      concurrentTasksPerWorker: 8,
      atomics: 'disabled',
    }),
);

/** Runs a task on the worker thread. Its input and result are copied, so both must be plain data. */
export function runInWorker<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  return startWorker().run(input, { name });
}

/** Lets synchronous work join a worker's task in `Promise.all`, which handles a failure of either. */
export async function runOnThisThread<Result>(work: () => Result): Promise<Result> {
  return work();
}

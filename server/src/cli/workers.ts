import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import { SECOND } from '../durations.js';
import { log } from '../log.js';
import { CommandError } from '../command-error.js';
import { STOP_SIGNALS } from './listen.js';
import { plainWords } from './run.js';

interface RunningServer {
  port: number;
  stop(): Promise<unknown>;
}

/** A worker stops at the primary's word alone, and leaves a failure to start for the primary to tell, once. */
export async function runAsWorker(start: () => Promise<RunningServer>): Promise<void> {
  // Ctrl-C and service managers signal every process of the group. Heard here, a signal ends nothing.
  for (const signal of STOP_SIGNALS) process.on(signal, () => undefined);
  const stopping = once(process, 'message');
  try {
    const server = await start();
    await stopping;
    await server.stop();
  } catch (error) {
    process.send?.(plainWords(error), () => process.exit(1));
  }
}

/** Runs this same command in several processes that share its port, and replaces any that dies. */
export async function startWorkers(count: number): Promise<RunningServer> {
  let stopped = false;
  const serving = new WeakSet<Worker>();
  cluster.on('listening', (worker) => serving.add(worker));
  // `cluster.workers` forgets one that has been told to stop, which could then outlive the primary.
  const alive = new Set<Worker>();
  cluster.on('fork', (worker) => alive.add(worker)).on('exit', (worker) => alive.delete(worker));
  process.once('exit', () => alive.forEach((worker) => worker.kill('SIGKILL')));

  /**
   * `disconnect` takes the worker out of turn before it closes. Were it to close first, a connection already
   * on its way there would be neither answered nor dropped.
   */
  function stopOne(worker: Worker) {
    if (serving.has(worker)) {
      worker.send('stop');
      worker.disconnect();
    } else worker.kill('SIGKILL');
    return new Promise((resolve) => worker.once('exit', resolve));
  }

  async function stop() {
    stopped = true;
    await Promise.all([...alive].map(stopOne));
  }

  const startOne = () =>
    new Promise<number>((resolve, reject) =>
      cluster
        .fork()
        .once('listening', ({ port }) => resolve(port))
        .on('error', reject)
        .once('message', (failure: string) => reject(new CommandError(failure)))
        .once('disconnect', () => reject(new CommandError('A server process ended while starting.'))),
    );

  try {
    const [port = 0] = await Promise.all(Array.from({ length: count }, startOne));
    cluster.on('exit', (_, code, signal) => {
      if (stopped) return;
      log.error({ code, signal }, 'worker-ended');
      const replace = () =>
        stopped || startOne().catch(({ message }) => log.error({ message }, 'worker-failed'));
      setTimeout(replace, SECOND).unref();
    });
    return { port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

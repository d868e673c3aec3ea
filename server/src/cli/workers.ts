import cluster from 'node:cluster';
import { once } from 'node:events';
import { SECOND } from '../durations.js';
import { log } from '../log.js';
import { CommandError } from './command-error.js';
import { stopSignal } from './listen.js';
import { plainWords } from './run.js';

interface RunningServer {
  port: number;
  stop(): Promise<unknown>;
}

/** A worker leaves a failure to start for the primary to tell, so that it is told once. */
export async function runAsWorker(start: () => Promise<RunningServer>): Promise<void> {
  const stopping = stopSignal();
  try {
    const server = await start();
    await stopping;
    await server.stop();
    cluster.worker?.disconnect();
  } catch (error) {
    process.send?.(plainWords(error), () => process.exit(1));
  }
}

/** Runs this same command in several processes that share its port, and replaces any that dies. */
export async function startWorkers(count: number): Promise<RunningServer> {
  let stopped = false;

  async function stop() {
    stopped = true;
    const alive = Object.values(cluster.workers ?? {}).filter((worker) => worker?.isDead() === false);
    await Promise.all(alive.map((worker) => worker?.process.kill('SIGTERM') && once(worker.process, 'exit')));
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
      log('worker-ended', { code, signal });
      const replace = () => stopped || startOne().catch(({ message }) => log('worker-failed', { message }));
      setTimeout(replace, SECOND).unref();
    });
    return { port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '../durations.js';
import { CommandError } from '../command-error.js';
import { log } from '../log.js';

export interface Address {
  host: string;
  port: number;
}

/** Both fall inside the 20 seconds that a service manager is told to allow. */
const DRAIN_DEADLINE = 17 * SECOND;
const EXIT_DEADLINE = 19 * SECOND;

/** Returns the port, which is the system's choice when 0 was asked for. */
export async function listen(app: FastifyInstance, { host, port }: Address): Promise<number> {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new CommandError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check --host and --port.`,
    );
  }
  return (app.server.address() as AddressInfo).port;
}

/** The addresses to open, which for every network are those of this computer. */
export function origins({ host, port }: Address): string[] {
  const local = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
  const hosts = ['0.0.0.0', '::'].includes(host)
    ? local.filter(({ family }) => family === 'IPv4').map(({ address }) => address)
    : [host];
  return hosts.map((name) => `http://${name.includes(':') ? `[${name}]` : name}:${port}`);
}

export const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];

/**
 * Resolves at the first signal, and ends the process by the deadline whatever it is then waiting for. A second
 * signal hurries nothing, since npm passes on the Ctrl-C that the terminal has already sent.
 */
export async function stopSignal(): Promise<void> {
  await new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  setTimeout(() => {
    log.error('stopped-at-deadline');
    process.exit(1);
  }, EXIT_DEADLINE).unref();
}

/** Takes no new connections, and finishes the requests in flight. */
export async function drain(app: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_DEADLINE);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(deadline);
}

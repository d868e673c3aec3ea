import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '../durations.js';
import { CommandError } from '../command-error.js';

export interface Address {
  host: string;
  port: number;
}

const DRAIN_DEADLINE = 20 * SECOND;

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

export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => resolve());
  });
}

/** Takes no new connections, and finishes the requests in flight. */
export async function drain(app: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_DEADLINE);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(deadline);
}

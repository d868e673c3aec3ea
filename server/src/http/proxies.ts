import { isIP } from 'node:net';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { log } from '../log.js';

/** A proxy on this machine is believed unless TRUST_PROXY names others. */
export const DEFAULT_PROXIES = 'loopback';

/** A proxy that does not set `X-Forwarded-For` passes on whatever the client wrote there. */
export const addressOf = ({ ip, socket }: FastifyRequest): string =>
  isIP(ip) ? ip : String(socket.remoteAddress);

/** Everyone behind a proxy that is not believed counts as one address, so the operator is told, once. */
export function warnOfUntrustedProxy(app: FastifyInstance): void {
  let warned = false;
  app.addHook('onRequest', (request, _reply, done) => {
    if (!warned && request.headers['x-forwarded-for'] && request.ips?.length === 1) {
      warned = true;
      log.warn(
        { peer: request.ip, advice: 'If this is your proxy, name it in TRUST_PROXY.' },
        'untrusted-proxy',
      );
    }
    done();
  });
}

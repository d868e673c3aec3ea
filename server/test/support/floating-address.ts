import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A database's address that can pass to another machine, as a virtual IP does. It lasts for one test. */
export async function floatingAddress(firstUrl: string) {
  let target: string | null = firstUrl;
  const sockets: Socket[] = [];
  const hold = (socket: Socket) => sockets[sockets.push(socket.on('error', () => undefined)) - 1];

  const relay = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    hold(client);
    if (!target) return;
    const port = Number(new URL(target).port);
    client.pipe(hold(connect({ port, host: '127.0.0.1', noDelay: true }))).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });

  return {
    url: Object.assign(new URL(firstUrl), { port: (relay.address() as AddressInfo).port }).href,
    /** As when a machine freezes or loses power: its connections are neither answered nor closed. */
    fallSilent() {
      target = null;
      for (const socket of sockets) socket.unpipe();
    },
    moveTo: (url: string) => void (target = url),
  };
}

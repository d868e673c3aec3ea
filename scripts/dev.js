// The demo from its source, with live reload of server and app. The page takes its API from its own origin, so
// one port leads to both.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { parseArgs } from 'node:util';
import { install } from './lib/install.js';
import { app, installed, offlineExpo, root } from './lib/programs.js';
import { stopWithNpm } from './lib/stop-with-npm.js';

stopWithNpm();
install();
const { createProxyServer } = await import('httpxy');

const { port, host } = parseArgs({
  options: { port: { type: 'string', default: '4000' }, host: { type: 'string', default: '127.0.0.1' } },
}).values;
const [serverPort, metroPort] = [1, 2].map((offset) => String(Number(port) + offset));

const forMetro = /^\/(app\/(?!settings\.js)|assets|_expo|hot|message|symbolicate|favicon)|\.(bundle|map)\?/;
const routeOf = ({ url }) => ({
  target: forMetro.test(url) ? `http://localhost:${metroPort}` : `http://127.0.0.1:${serverPort}`,
});

/** A service worker that `npm start` left at this address would go on showing that build. This one keeps nothing. */
const retireWorker = (response) =>
  response
    .writeHead(200, { 'content-type': 'text/javascript', 'service-worker-allowed': '/' })
    .end('self.skipWaiting();');

const proxy = createProxyServer();
const front = createServer((request, response) =>
  request.url === '/app/worker.js'
    ? retireWorker(response)
    : proxy.web(request, response, routeOf(request)).catch(() => response.destroy()),
).on('upgrade', (request, socket) =>
  proxy.ws(request, socket, routeOf(request)).catch(() => socket.destroy()),
);
await once(front.listen(port, host), 'listening');

const start = (args, options) =>
  spawn(process.execPath, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
const children = [
  start(
    [
      installed('tsx/cli'),
      'watch',
      '--clear-screen=false',
      'server/src/cli/main.ts',
      'demo',
      '--port',
      serverPort,
    ],
    // Its greeting would name the wrong port.
    { cwd: root, stdio: ['ignore', 'ignore', 'inherit'] },
  ),
  start([installed('expo/bin/cli'), 'start', '--localhost', '--port', metroPort], {
    cwd: app,
    // Headless, or Expo would download a debugger for phones.
    env: { ...process.env, ...offlineExpo, EXPO_UNSTABLE_HEADLESS: '1' },
  }),
];
console.log(
  `Open http://${host}:${port}/app/ once the bundler is waiting. Sign in as 100001, with "service-book".`,
);

const ended = children.map((child) => once(child, 'exit'));
const signalled = ['SIGINT', 'SIGTERM'].map((signal) => once(process, signal).then(() => [0]));
const [status] = await Promise.race([...ended, ...signalled]);
for (const child of children) child.kill();
await Promise.all(ended);
process.exit(status ?? 1);

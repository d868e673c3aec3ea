import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from './settings.js';

/** The page is kept to its own origin. Nothing asks for HTTPS, so the demo opens by a LAN address. */
const directives = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const namedByContent = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br)?$/;
const namesAFile = /\.\w+$/;

/** The app's web build under `/app/`. Any address there that is no file is one of its screens. */
export async function webRoutes(web: FastifyInstance, settings: Settings): Promise<void> {
  const { webRoot, departmentName, departmentNameHi, helpContact, helpContactHi } = settings;
  const appSettings = { departmentName, departmentNameHi, helpContact, helpContactHi };
  const settingsJson = JSON.stringify(appSettings).replaceAll('<', '\\u003c');

  await web.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xFrameOptions: { action: 'deny' },
  });
  await web.register(serveFiles, {
    root: webRoot,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header('cache-control', namedByContent.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
  });

  for (const path of ['/', '/app']) web.get(path, (_, reply) => reply.redirect('/app/'));

  web.get('/app/settings.js', (_, reply) =>
    reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(`globalThis.appSettings = ${settingsJson};\n`),
  );

  // The service worker also answers for the bare address, which is the one that people type.
  web.get('/app/worker.js', (_, reply) => reply.header('service-worker-allowed', '/').sendFile('worker.js'));

  web.get<{ Params: { '*': string } }>('/app/*', ({ params: { '*': path }, headers }, reply) => {
    if (namesAFile.test(path) && !headers.accept?.includes('text/html')) return reply.sendFile(path);
    if (existsSync(join(webRoot, 'index.html'))) return reply.sendFile('index.html');
    return reply.code(404).send('The web app has not been built. Run "npm run build".');
  });
}

import { test as base, type BrowserContext, expect } from '@playwright/test';
import { START } from './calendar.js';
import { Office } from './office.js';
import { Phone } from './phone.js';
import { type Backend, type Server, startServer } from './servers.js';

interface Fixtures {
  /** Chosen with `test.use`. The tests of a file share a server, so one that writes hires its own people. */
  backend: Backend;
  office: Office;
  phone: Phone;
  /** A second person's. */
  otherPhone: Phone;
}

/** Gives a phone, and fails the test if its page threw or so much as tried to reach another host. */
async function lendPhone(context: BrowserContext, origin: string, use: (phone: Phone) => Promise<void>) {
  const offences: string[] = [];
  // A real browser tells of a lost network both ways. The headless shell's emulation sends only the window's event.
  await context.addInitScript(() => {
    for (const type of ['online', 'offline'])
      addEventListener(type, () => (navigator as any).connection.dispatchEvent(new Event('change')));
  });
  context.on('weberror', (thrown) => offences.push(`Page error: ${thrown.error().stack}`));
  context.on('request', (request) => {
    if (!request.url().startsWith(`${origin}/`)) offences.push(`Request to ${request.url()}`);
  });
  // A request that the page's policy stops is never made, and shows only here.
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) offences.push(message.text());
  });
  await use(new Phone(await context.newPage(), origin));
  expect(offences).toEqual([]);
}

/** A file gets servers of its own, so that no test depends on which files ran before it. */
class Servers {
  private running = new Map<Backend, Server>();
  private file?: string;

  async for(file: string, backend: Backend) {
    if (file !== this.file) await this.stop();
    this.file = file;
    if (!this.running.has(backend)) this.running.set(backend, await startServer(backend));
    return this.running.get(backend)!;
  }

  async stop() {
    await Promise.all([...this.running.values()].map((server) => server.stop()));
    this.running.clear();
  }
}

export const test = base.extend<Fixtures, { servers: Servers }>({
  backend: ['stand-in', { option: true }],

  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const servers = new Servers();
      await use(servers);
      await servers.stop();
    },
    { scope: 'worker' },
  ],

  async office({ servers, backend }, use, { file }) {
    const office = new Office(await servers.for(file, backend));
    if (backend === 'stand-in') await Promise.all([office.fault(null), office.setClock(START)]);
    await use(office);
  },

  phone: ({ context, office }, use) => lendPhone(context, office.server.origin, use),

  async otherPhone({ browser, office }, use) {
    const context = await browser.newContext();
    await lendPhone(context, office.server.origin, use);
    await context.close();
  },
});

export { expect };

import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { filesIn } from '../scripts/lib/files.js';
import { addWorker } from '../scripts/lib/finish-web.js';
import { storedAccounts } from '../server/src/accounts/accounts.js';
import { demoSettings, openInMemory } from '../server/src/demo/database.js';
import { readSettings } from '../server/src/http/settings.js';
import { webRoot } from '../server/src/package.js';
import { buildServer } from '../server/src/server.js';
import { TABS } from './support/books.js';
import { fullChromium } from './support/browser.js';
import { START } from './support/calendar.js';
import { installed, newTab } from './support/devices.js';
import { Phone } from './support/phone.js';
import { expect, test } from './support/test.js';

// Only the whole browser can say whether an app can be installed.
test.use({ launchOptions: fullChromium });
test.use({ serviceWorkers: 'allow' });

async function startDraft(phone: Phone) {
  await phone.signIn('100003', { ownPhone: true });
  await installed(phone);
  await phone.fillLeave('Casual', ['2027-03-12'], 'Apple harvest');
}

test('with the network off, a reopened app shows Home, the book and the draft', async ({
  phone,
  context,
}) => {
  await startDraft(phone);
  const cdp = await context.newCDPSession(phone.page);
  expect((await cdp.send('Page.getAppManifest')).errors).toEqual([]);
  const { installabilityErrors } = await cdp.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const cached = await phone.page.evaluate(async () => {
    const names = await caches.keys();
    const requests = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached.filter((path) => !path.startsWith('/app/'))).toEqual([]);
  await cdp.send('Network.clearBrowserCache');
  await phone.page.close();

  await context.setOffline(true);
  const later = new Phone(await context.newPage(), phone.origin);
  await later.page.goto(phone.origin);
  await later.sees('Sunita Sharma', '241 of 246 left');
  await later.tap(/^Service Book/);
  for (const name of TABS) {
    await later.tap(later.tab(new RegExp(`^${name} \\(\\d+\\)`)));
    await expect(later.heading(name)).toBeVisible();
  }
  await later.goHome();
  await later.tap('Apply for leave');
  await later.page.reload();
  await expect(later.field('Reason')).toHaveValue('Apple harvest');
  await expect(later.button('Submit')).toBeDisabled();
  await later.sees('Connect to the internet to do this.');
});

const upgrading = test.extend<{ site: { phone: Phone; upgrade(): void } }>({
  /** A server with its own copy of the build, which `upgrade` turns into a release with another bundle. */
  async site({ context }, use) {
    const folder = mkdtempSync(join(tmpdir(), 'web-'));
    cpSync(webRoot, folder, { recursive: true, filter: (file) => !file.endsWith('.br') });
    const database = await openInMemory(undefined, new Date(START));
    const records = { database, now: () => new Date(START) };
    const server = await buildServer(
      { ...records, accounts: storedAccounts(records) },
      { ...readSettings(demoSettings), webRoot: folder },
    );
    const origin = await server.listen({ host: '127.0.0.1', port: 0 });
    function upgrade() {
      const bundle: string = filesIn(folder).find((file: string) => /index-\w+\.js$/.test(file));
      const [hash, next] = [bundle.slice(-35, -3), 'f'.repeat(32)];
      writeFileSync(bundle, `${readFileSync(bundle)}\nglobalThis.release = 'next';`);
      renameSync(bundle, bundle.replace(hash, next));
      const page = join(folder, 'index.html');
      writeFileSync(page, readFileSync(page, 'utf8').replaceAll(hash, next));
      addWorker(folder);
    }
    await use({ phone: new Phone(await context.newPage(), origin), upgrade });
    server.server.closeAllConnections();
    await server.close();
    await database.close();
    rmSync(folder, { recursive: true });
  },
});

const isNext = ({ page }: Phone) => page.waitForFunction(() => 'release' in globalThis);

upgrading(
  'an upgrade under an open app waits until the form is left',
  async ({ site: { phone, upgrade } }) => {
    await startDraft(phone);
    upgrade();
    await phone.setHidden(true);
    await phone.setHidden(false);
    await expect
      .poll(() => phone.page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await phone.field('Reason').pressSequentially('Late ', { delay: 500 });
    const typed = await phone.field('Reason').inputValue();
    expect(await phone.page.evaluate(() => 'release' in globalThis)).toBe(false);

    await phone.tap('Back');
    await isNext(phone);
    await phone.tap('Apply for leave');
    await expect(phone.field('Reason')).toHaveValue(typed);
  },
);

upgrading('an upgrade under a closed app is taken on opening', async ({ site: { phone, upgrade } }) => {
  await startDraft(phone);
  await phone.page.close();
  upgrade();
  const later = await newTab(phone, 'apply/leave');
  await isNext(later);
  await expect(later.field('Reason')).toHaveValue('Apple harvest');
});

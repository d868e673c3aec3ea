import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import { expect, inject, test as base } from 'vitest';
import { Office } from '../../../../e2e/support/office';
import { starters } from '../../../../e2e/support/servers';
import { Device, type Platform } from '../fake/device';
import { Phone } from './phone';

export const PLATFORMS: Platform[] = ['android', 'ios'];

/** The tests of a file share one stand-in, so each hires its own people. */
const withOffice = base.extend<{ office: Office }>({
  office: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await starters['stand-in']();
      await use(new Office(server));
      await server.stop();
    },
    { scope: 'file' },
  ],
});

/** Gives each test new phones, and fails it if the app on one threw, logged an error or asked for the unknown. */
export function testOn(platform: Platform) {
  const filename = inject('bundles')[platform];
  const bundle = new Script(readFileSync(filename, 'utf8'), { filename });

  async function lendPhone({ office }, use) {
    const phone = new Phone(new Device(platform, office.server.origin), bundle);
    await use(phone);
    phone.app?.kill();
    await office.fault(null);
    expect(phone.faults).toEqual([]);
  }
  return withOffice.extend<{ phone: Phone; otherPhone: Phone }>({ phone: lendPhone, otherPhone: lendPhone });
}

import { expect, it } from 'vitest';
import { DAY, MINUTE, SECOND } from '../../src/durations.js';
import { accountCalls } from '../support/accounts.js';
import { describeOnBoth } from '../support/databases.js';
import { PASSWORD, useOffice } from '../support/office.js';

describeOnBoth('a session on a shared computer', (context) => {
  const office = useOffice(context);
  const { session, refresh } = accountCalls(office);

  /** Makes calls as the app does, with one refresh after a 401. */
  async function signIn(sharedDevice = true) {
    let tokens = await session({ password: PASSWORD, sharedDevice });
    return async (wait: number, url: string, headers = {}) => {
      office.wait(wait);
      const call = async () =>
        (await office.withToken(tokens.accessToken).call('GET', url, undefined, headers)).status;
      if ((await call()) === 200) return 200;
      const renewed = await refresh(tokens);
      if (renewed.status !== 200) return renewed.status;
      tokens = renewed.body;
      return call();
    };
  }

  it.each([
    ['the feed', '/changes', {}],
    ['a call marked as background', '/me', { 'x-background': '1' }],
  ])('ends after 30 idle minutes, however often %s is polled', async (_, url, headers) => {
    const callAfter = await signIn();
    for (let minute = 1; minute < 30; minute++) expect(await callAfter(MINUTE, url, headers)).toBe(200);
    expect(await callAfter(MINUTE - SECOND, url, headers)).toBe(200);
    expect(await callAfter(SECOND, '/service-book')).toBe(401);
  });

  it('lasts for as long as the person keeps using it', async () => {
    const callAfter = await signIn();
    for (let visit = 0; visit < 4; visit++) expect(await callAfter(29 * MINUTE, '/leave-balances')).toBe(200);
    expect(await callAfter(30 * MINUTE, '/leave-balances')).toBe(401);
  });

  it("is not the default, so a person's own phone stays signed in", async () => {
    expect(await (await signIn(false))(20 * DAY, '/me')).toBe(200);
  });
});

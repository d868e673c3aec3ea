import { randomBytes } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { ADDRESS_FAILURES } from '../../src/accounts/throttle.js';
import { log } from '../../src/log.js';
import { describeOnPostgres } from '../support/databases.js';
import { PASSWORD, useOffice } from '../support/office.js';

describeOnPostgres('with no TRUST_PROXY', (context) => {
  const office = useOffice(context);
  const login = async (remoteAddress: string, forwarded: string, password = PASSWORD) =>
    (
      await office.app.inject({
        method: 'POST',
        url: '/auth/login',
        remoteAddress,
        headers: { 'x-forwarded-for': forwarded },
        payload: { employeeCode: 'meera', password },
      })
    ).statusCode;
  const addresses = async () =>
    (await office.sql('select address from sign_in_failures')).map(Object.values).flat();

  it.each(['127.0.0.1', '::1', '::ffff:127.0.0.1'])(
    'one guesser behind a proxy at %s locks out nobody else',
    async (proxy) => {
      await login(proxy, '203.0.113.9', 'a guess');
      await office.sql(
        `insert into sign_in_failures select n::text, address, secret, at from sign_in_failures, generate_series(2, $1) n`,
        ADDRESS_FAILURES,
      );
      expect([await login(proxy, '203.0.113.9'), await login(proxy, '198.51.100.7')]).toEqual([429, 200]);
    },
  );

  it('a forwarded address from any other peer is not believed, and is logged once', async () => {
    const warn = vi.spyOn(log, 'warn').mockImplementation(() => undefined);
    for (const forwarded of ['203.0.113.1', '203.0.113.2']) await login('192.0.2.5', forwarded, 'a guess');
    expect(await addresses()).toEqual(['192.0.2.5', '192.0.2.5']);
    expect(warn.mock.calls).toMatchObject([[{ peer: '192.0.2.5' }, 'untrusted-proxy']]);
    warn.mockRestore();
  });

  it('a guess still counts when what is forwarded is no address', async () => {
    expect(await login('127.0.0.1', randomBytes(4000).toString('hex'), 'a guess')).toBe(401);
    expect(await addresses()).toEqual(['127.0.0.1']);
  });
});

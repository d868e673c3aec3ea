import { expect, it } from 'vitest';
import { oneTimeCodes } from '../../src/accounts/secrets.js';
import { ADDRESS_FAILURES } from '../../src/accounts/throttle.js';
import { DAY, MINUTE, SECOND } from '../../src/durations.js';
import { accountCalls } from '../support/accounts.js';
import { describeOnBoth } from '../support/databases.js';
import { PASSWORD, useOffice } from '../support/office.js';

describeOnBoth('signing in', (context) => {
  const office = useOffice(context, { trustProxy: '127.0.0.1' });
  const { login, session, issueCode, setPassword, isSignedIn } = accountCalls(office);
  const wrong = { password: 'not the password' };
  const from = (address: string, credential?: object) =>
    login(credential, 'meera', { 'x-forwarded-for': address });
  const times = async (count: number, call: () => Promise<any>) =>
    (await Promise.all(Array.from({ length: count }, call))).map(({ status }) => status).sort();

  it('takes the code trimmed and in any case', async () => {
    const { body } = await login(undefined, ' MEERA ');
    expect(body).toMatchObject({
      employee: { employeeCode: 'meera', name: 'Meera' },
      mustSetPassword: false,
    });
    expect(await isSignedIn(body)).toBe(true);
  });

  it('gives an unknown code and a wrong password the same reply', async () => {
    const [unknown, mistaken] = [await login(wrong, 'nobody'), await login(wrong)];
    expect(unknown.body).toMatchObject({ status: 401, code: 'bad-credentials' });
    expect(unknown.text).toBe(mistaken.text);
  });

  it('says that a record is missing or inactive only after correct credentials', async () => {
    await office.setActive('meera', false);
    expect((await login(wrong)).status).toBe(401);
    expect((await login()).body).toMatchObject({
      status: 404,
      detail: 'Your service record is not yet available.',
    });

    const code = await issueCode('new01');
    expect((await login(code, 'new01')).body.code).toBe('no-service-record');
    await office.sql(`update employees set employee_code = 'NEW01', auth_subject = null where name = 'Ravi'`);
    expect((await login(code, 'new01')).status).toBe(200);
  });

  it("finds the account through the employee's subject", async () => {
    await office.sql(`update employees set auth_subject = 'sso-17' where employee_code = 'meera'`);
    expect((await login()).status).toBe(401);
    expect((await login(await issueCode())).body.employee.authSubject).toBe('sso-17');
    await expect(issueCode('sso-17')).rejects.toThrow('auth_subject of employee meera');
  });

  it('takes a one-time code once, however it is typed, and then a password without the old one', async () => {
    const { oneTimeCode } = await issueCode();
    expect(oneTimeCode).toMatch(/^[2-9A-HJKMNP-Z]{10}$/);
    const first = await session({ oneTimeCode: oneTimeCode.toLowerCase().replace(/^.{5}/, '$& ') });
    expect(first.mustSetPassword).toBe(true);
    expect((await login({ oneTimeCode })).status).toBe(401);
    expect((await setPassword(first, { newPassword: 'मेरा नया पासवर्ड' })).status).toBe(204);
    expect((await setPassword(first, { newPassword: 'and another' })).body.fields).toHaveProperty(
      'currentPassword',
    );
    expect((await login({ password: 'मेरा नया पासवर्ड' })).status).toBe(200);
    expect((await login()).status).toBe(401);
  });

  it('lets only one of several simultaneous uses of a code in', async () => {
    const code = await issueCode();
    expect(await times(4, () => login(code))).toEqual([200, 401, 401, 401]);
  });

  it('ends a code when another is issued, or after seven days', async () => {
    const [replaced, code] = [await issueCode(), await issueCode()];
    expect((await login(replaced)).status).toBe(401);
    office.wait(7 * DAY);
    expect((await login(code)).status).toBe(401);
    office.wait(-SECOND);
    expect((await login(code)).status).toBe(200);
  });

  it('says that a code has expired only to someone who has it', async () => {
    const code = await issueCode();
    office.wait(30 * DAY);
    expect((await login(code)).body).toMatchObject({
      status: 401,
      expired: true,
      detail: expect.stringContaining('expired'),
    });
    expect((await login({ oneTimeCode: 'ABCDEFGHJK' })).text).toBe((await login(code, 'nobody')).text);
  });

  it('takes Devanagari digits, and prefers a code that is stored in them', async () => {
    const inDevanagari = (text: string) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[+digit]);
    const renumber = (name: string, code: string) =>
      office.sql('update employees set employee_code = $2 where name = $1', name, code);
    await renumber('Meera', 'HP0129');
    const oneTimeCode = inDevanagari((await issueCode('HP0129')).oneTimeCode);
    expect((await login({ oneTimeCode }, 'hp०१२९')).body.employee.name).toBe('Meera');
    await renumber('Ravi', 'HP०१२९');
    expect((await login(undefined, 'hp०१२९')).body.employee.name).toBe('Ravi');
  });

  it('takes a code again for 15 minutes from the device whose reply was lost, and from no other', async () => {
    const code = await issueCode();
    const withKey = async (key?: string, credential = code) =>
      (await login(credential, 'meera', key ? { 'idempotency-key': key } : {})).status;
    expect([await withKey('mine'), await withKey('theirs'), await withKey()]).toEqual([200, 401, 401]);
    expect(await withKey('mine', { oneTimeCode: 'ABCDEFGHJK' })).toBe(401);
    office.wait(15 * MINUTE - SECOND);
    expect(await withKey('mine')).toBe(200);
    office.wait(SECOND);
    expect(await withKey('mine')).toBe(401);
    expect(await withKey('theirs', await issueCode())).toBe(200);
  });

  it('takes a code no more once a password is set', async () => {
    const code = await issueCode();
    const withKey = () => login(code, 'meera', { 'idempotency-key': 'mine' });
    const [lost, { body: kept }] = [await withKey(), await withKey()];
    expect((await setPassword(kept, { newPassword: 'a new password' })).status).toBe(204);
    expect([(await withKey()).status, await isSignedIn(lost.body)]).toEqual([401, false]);
  });

  it('stores no password, code or token as it was given', async () => {
    const [{ accessToken, refreshToken }, { oneTimeCode }] = [await session(), await issueCode('ravi')];
    const rows = await office.sql(`select a::text from accounts a
      union all select s::text from sessions s union all select t::text from access_tokens t`);
    const stored = JSON.stringify(rows);
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, oneTimeCode, accessToken, ...refreshToken.split('.')]) {
      expect(stored).not.toContain(secret);
      expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });

  it.each(['meera', 'nobody'])(
    'makes %s wait after five failures, from 30 seconds to 15 minutes',
    async (code) => {
      expect(await times(8, () => login(wrong, code))).toEqual([401, 401, 401, 401, 401, 429, 429, 429]);
      for (const seconds of [30, 60, 120, 240, 480, 900, 900]) {
        const { status, headers } = await login(undefined, code.toUpperCase());
        expect([status, headers['retry-after']]).toEqual([429, String(seconds)]);
        office.wait(seconds * SECOND);
        expect((await login(wrong, code)).status).toBe(401);
      }
    },
  );

  it('leaves open sessions and other people alone, and forgives failures after a success', async () => {
    const open = await session();
    await times(5, () => login(wrong));
    expect([await isSignedIn(open), (await login(undefined, 'ravi')).status]).toEqual([true, 200]);
    office.wait(30 * SECOND);
    expect(await times(7, () => login())).toEqual(Array(7).fill(200));
    expect(await times(2, () => login(wrong))).toEqual([401, 401]);
  });

  it('lets the owner in from elsewhere, or by a code from anywhere, while a colleague guesses', async () => {
    await times(5, () => from('192.0.2.1', wrong));
    expect([(await from('192.0.2.1')).status, (await from('192.0.2.2')).status]).toEqual([429, 200]);
    expect((await from('192.0.2.1')).status).toBe(429);

    const code = await issueCode();
    expect(await times(6, () => from('192.0.2.1', wrong))).toEqual([401, 401, 401, 401, 401, 429]);
    expect((await from('192.0.2.1', code)).status).toBe(200);
  });

  it('makes wrong codes wait too, until a new one is issued', async () => {
    expect((await times(6, () => login({ oneTimeCode: 'ABCDEFGHJK' }))).at(-1)).toBe(429);
    expect((await login(await issueCode())).status).toBe(200);
  });

  it('takes at most 100 wrong passwords in any hour from all addresses together', async () => {
    const code = await issueCode();
    let host = 0;
    const guess = () => from(`192.0.2.${++host}`, wrong);
    await guess();
    office.wait(50 * MINUTE);
    await office.sql(
      `insert into sign_in_failures select 'MEERA', n, 'password', $1 from generate_series(1, 95) n`,
      office.records().now(),
    );
    expect(await times(6, guess)).toEqual([401, 401, 401, 401, 429, 429]);
    expect((await from('192.0.2.1', code)).status).toBe(200);
    office.wait(10 * MINUTE);
    expect(await times(2, guess)).toEqual([401, 429]);
  });

  it('limits failures from one address, as a trusted proxy reports it', async () => {
    await office.sql(
      `insert into sign_in_failures select n, '192.0.2.1', 'password', $2 from generate_series(1, $1) n`,
      ...[ADDRESS_FAILURES, office.records().now()],
    );
    expect([(await from('192.0.2.1')).status, (await from('192.0.2.2')).status]).toEqual([429, 200]);
    expect((await login(await issueCode('ravi'), 'ravi', { 'x-forwarded-for': '192.0.2.1' })).status).toBe(
      200,
    );
    office.wait(15 * MINUTE);
    expect((await from('192.0.2.1')).status).toBe(200);
  });
});

it('refuses at once when a hundred comparisons are already waiting, and takes more afterwards', async () => {
  const compare = async () => oneTimeCodes.matches(null, 'ABCDEFGHJK');
  const outcomes = await Promise.all(
    Array.from({ length: 101 }, () => compare().catch(({ refusal }) => refusal.code)),
  );
  expect(outcomes).toEqual([...Array(100).fill(false), 'slow-down']);
  expect(await compare()).toBe(false);
});

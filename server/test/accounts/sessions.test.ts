import { expect, it } from 'vitest';
import { clearSpentRows } from '../../src/housekeeping.js';
import { DAY, MINUTE, SECOND } from '../../src/durations.js';
import { accountCalls } from '../support/accounts.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, PASSWORD, useOffice } from '../support/office.js';

describeOnBoth('sessions', (context) => {
  const office = useOffice(context);
  const { login, session, refresh, issueCode, setPassword, isSignedIn } = accountCalls(office);
  const renewed = async (tokens: object) => (await refresh(tokens)).body;
  const isOver = async (tokens: object) =>
    !(await isSignedIn(tokens)) && (await refresh(tokens)).status === 401;

  it('ends an access token after 15 minutes and a refresh token after 30 days', async () => {
    const first = await session();
    office.wait(15 * MINUTE - SECOND);
    expect(await isSignedIn(first)).toBe(true);
    office.wait(SECOND);
    expect(await isSignedIn(first)).toBe(false);
    office.wait(29 * DAY);
    const second = await renewed(first);
    expect(await isSignedIn(second)).toBe(true);
    office.wait(30 * DAY);
    expect(await isOver(second)).toBe(true);
  });

  it('takes the previous refresh token again, and honours every reply that it got', async () => {
    const first = await session();
    const replies = await Promise.all([renewed(first), renewed(first), renewed(first)]);
    for (const reply of replies) {
      expect(reply.refreshToken).not.toBe(first.refreshToken);
      expect([await isSignedIn(reply), (await refresh(reply)).status]).toEqual([true, 200]);
    }
  });

  it('ends the session, and no other, when a token returns after its successor was used', async () => {
    const [first, otherPhone] = [await session(), await session()];
    const third = await renewed(await renewed(first));
    expect((await refresh(first)).body.code).toBe('session-expired');
    expect([await isOver(third), await isSignedIn(otherPhone)]).toEqual([true, true]);
  });

  it('does not take one kind of token for the other', async () => {
    const tokens = await session();
    expect((await refresh({ refreshToken: tokens.accessToken })).status).toBe(401);
    expect(await isSignedIn({ accessToken: tokens.refreshToken })).toBe(false);
    expect(await isSignedIn(tokens)).toBe(true);
  });

  it('ends at sign-out', async () => {
    const first = await session();
    const second = await renewed(first);
    await office.withToken(second.accessToken).call('POST', '/auth/logout');
    expect([await isOver(first), await isOver(second)]).toEqual([true, true]);
  });

  it.each([
    ['deactivation', 'active = false', 'active = true'],
    ['a change of subject', `auth_subject = 'other'`, 'auth_subject = null'],
  ])('ends at %s, and stays ended when that is undone', async (_, change, undo) => {
    const tokens = await session();
    for (const assignment of [change, undo]) {
      await office.sql(`update employees set ${assignment} where employee_code = 'meera'`);
      expect(await isOver(tokens)).toBe(true);
    }
  });

  it("ends the account's other sessions when the password changes", async () => {
    const [here, elsewhere] = [await session(), await session()];
    expect(
      (await setPassword(here, { currentPassword: PASSWORD, newPassword: 'a new password' })).status,
    ).toBe(204);
    expect([await isSignedIn(here), await isOver(elsewhere)]).toEqual([true, true]);
  });

  it('are taken back by a new code, with the password, from whoever used a stray slip', async () => {
    const application = await office.meera.submit(leave('2027-04-01'));
    const signIn = async (credential: object) => (await login(credential, 'anil')).body;
    const withPassword = await signIn(await issueCode('anil'));
    await setPassword(withPassword, { newPassword: 'the wrong person' });
    const withoutPassword = await signIn(await issueCode('anil'));
    const code = await issueCode('anil');

    for (const stranger of [withPassword, withoutPassword]) {
      expect((await office.withToken(stranger.accessToken).decide(application, 'approve')).status).toBe(401);
      expect((await setPassword(stranger, { newPassword: 'once more, then' })).status).toBe(401);
      expect(await isOver(stranger)).toBe(true);
    }
    expect((await signIn({ password: 'the wrong person' })).code).toBe('bad-credentials');
    expect(await isSignedIn(await signIn(code))).toBe(true);
  });

  it('leaves nothing of the sign-ins and refreshes that race a new code', async () => {
    for (let round = 0; round < 6; round++) {
      const code = await issueCode();
      const again = () => login(code, 'meera', { 'idempotency-key': 'mine' });
      const { body: first } = await again();
      const racing = Promise.all([refresh(first), ...Array.from({ length: 4 }, again)]);
      await issueCode();
      for (const { body } of await racing) expect(await isSignedIn(body)).toBe(false);
    }
  });

  it.each([
    ['a first password', issueCode, undefined],
    ['a change of password', async () => undefined, PASSWORD],
  ])('says that %s was saved, however often it is sent', async (_, credential, currentPassword) => {
    const tokens = await session(await credential());
    const send = async (from = tokens, newPassword = 'a new password') =>
      (await setPassword(from, { currentPassword, newPassword })).status;
    expect([...(await Promise.all([send(), send()])), await send()]).toEqual([204, 204, 204]);
    expect(await send(tokens, 'yet another one')).toBe(422);
    expect(await send(await session({ password: 'a new password' }))).toBe(422);
  });

  it('refuses a short password, the employee code, the current password, and guesses at it', async () => {
    await office.sql(`update employees set employee_code = 'HP004512' where employee_code = 'meera'`);
    const { body: tokens } = await login(undefined, 'HP004512');
    const change = async (currentPassword: string, newPassword: string) =>
      (await setPassword(tokens, { currentPassword, newPassword })).body;
    expect((await change(PASSWORD, 'seven77')).faults).toMatchObject({ newPassword: { code: 'too-short' } });
    expect((await change(PASSWORD, 'hp004512')).faults).toEqual({
      newPassword: { code: 'password-is-code' },
    });
    expect((await change(PASSWORD, PASSWORD))?.faults).toEqual({
      newPassword: { code: 'password-unchanged' },
    });
    for (let guess = 0; guess < 5; guess++) {
      expect((await change('a guess', 'a new password')).faults).toEqual({
        currentPassword: { code: 'wrong-password' },
      });
    }
    expect((await change(PASSWORD, 'a new password')).code).toBe('slow-down');
    expect((await login(undefined, 'HP004512')).status).toBe(200);
  });

  it('clears what is spent, and nothing sooner', async () => {
    await office.meera.apply(leave('2027-04-01'), { 'idempotency-key': 'one' });
    await issueCode('ravi');
    await login({ password: 'a guess' });
    const tables = [
      'access_tokens',
      'sign_in_failures',
      'idempotency_records',
      'sessions',
      'changes',
      'accounts where code_hash is not null',
    ];
    let elapsed = 0;
    for (const [cleared, age] of [0, 16 * MINUTE, 2 * DAY, 9 * DAY, 31 * DAY, 91 * DAY, 98 * DAY].entries()) {
      office.wait(age - elapsed);
      elapsed = age;
      await clearSpentRows(office.records());
      const left = [];
      for (const table of tables) if ((await office.sql(`select from ${table}`)).length > 0) left.push(table);
      expect(left).toEqual(tables.slice(cleared));
    }
    expect((await login()).status).toBe(200);
  });
});

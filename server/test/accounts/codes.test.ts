import { expect, it } from 'vitest';
import { issueCodesTo, issueCodesToNew } from '../../src/accounts/codes.js';
import { neverSignedIn } from '../../src/accounts/links.js';
import { DAY } from '../../src/durations.js';
import { accountCalls } from '../support/accounts.js';
import { describeOnBoth } from '../support/databases.js';
import { useOffice } from '../support/office.js';

describeOnBoth('codes for those who are new', (context) => {
  const office = useOffice(context);
  const { login, issueCode, setPassword } = accountCalls(office);
  const forget = (...subjects: string[]) =>
    office.sql('delete from accounts where subject = any ($1)', subjects);

  async function issueToNew(meanwhile?: () => Promise<unknown>) {
    const names: string[] = [];
    await issueCodesToNew(office.records(), async (codes) => {
      for await (const { name } of codes) names.push(name);
      await meanwhile?.();
    });
    return names;
  }

  it('go to the active employees with neither a password nor a live code', async () => {
    await forget('MEERA', 'RAVI', 'ANIL', 'TENZIN');
    await office.setActive('tenzin', false);
    await issueCode('ravi');
    office.wait(8 * DAY);
    await issueCode('anil');
    expect([await issueToNew(), await issueToNew()]).toEqual([['Meera', 'Ravi'], []]);
  });

  it("go to someone who has been given another person's subject", async () => {
    await office.sql(`update employees set auth_subject = 'sso', active = false where name = 'Meera'`);
    await office.sql(`update employees set auth_subject = 'meera' where name = 'Ravi'`);
    expect(await issueToNew()).toEqual(['Ravi']);
  });

  it('are issued once when two clerks ask together, and only among those asked for', async () => {
    await forget('MEERA', 'RAVI', 'TENZIN');
    const ids = (await office.sql(`select id from employees where name <> 'Tenzin'`)).map(({ id }) => id);
    const ask = () =>
      context.database.transaction((transaction) =>
        issueCodesTo(transaction, ids, { now: office.records().now(), issuerId: null, onlyNew: true }),
      );
    const slips = (await Promise.all([ask(), ask()])).flat();
    expect(slips.map(({ name }) => name)).toEqual(['Meera', 'Ravi']);
    expect((await login({ oneTimeCode: slips[0].one_time_code })).status).toBe(200);
  });

  it('count as unused until a sign-in, which a later code does not undo', async () => {
    await forget('MEERA', 'RAVI', 'TENZIN');
    await login(await issueCode('meera'));
    for (const code of ['meera', 'ravi', 'anil']) await issueCode(code);
    expect(await office.sql(`select name from employees e where ${neverSignedIn('e')} order by 1`)).toEqual([
      { name: 'Ravi' },
      { name: 'Tenzin' },
    ]);
  });

  if (context.engine === 'PGlite') return;

  it('leave alone someone who chose a password while they were being printed', async () => {
    await forget('MEERA');
    await issueToNew(async () =>
      setPassword((await login(await issueCode())).body, { newPassword: 'just chosen' }),
    );
    expect((await login({ password: 'just chosen' })).status).toBe(200);
  });
});

import { expect, it } from 'vitest';
import { accountCalls } from '../support/accounts.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';

const set = (name: string, assignments: string) =>
  `update employees set ${assignments} where name = '${name}';`;
const renumber = (name: string, code: string) => set(name, `employee_code = '${code}', auth_subject = null`);
const hire = (code: string, subject = code) => `
  insert into employees (employee_code, auth_subject, name, designation, office, department)
  values ('${code}', '${subject}', 'Newcomer', 'Clerk', 'Theog', 'Revenue');`;
const swap = (change: (name: string, value: string) => string) =>
  change('Meera', 'aside') + change('Ravi', 'meera') + change('Meera', 'ravi');

describeOnPostgres('credentials', (context) => {
  const office = useOffice(context);
  const { login, session, issueCode, setPassword, isSignedIn } = accountCalls(office);
  const run = (statements: string) => context.database.transaction(({ script }) => script(statements));

  async function openedBy(credential: object) {
    const opened = [];
    for (const code of ['meera', 'ravi', 'other']) {
      const { employee } = (await login(credential, code)).body;
      if (employee) opened.push(`${employee.name} as ${code}`);
    }
    return opened.join() || 'nobody';
  }

  const ownSecret = {
    async password() {
      await setPassword(await session(await issueCode()), { newPassword: 'hers alone' });
      return { password: 'hers alone' };
    },
    'one-time code': () => issueCode(),
  };

  const changes = [
    [
      'her subject passes to a new hire',
      set('Meera', `auth_subject = 'sso'`) + hire('other', 'meera'),
      'nobody',
    ],
    [
      'she leaves and her subject is reused',
      set('Meera', `active = false, auth_subject = 'left'`) + hire('other', 'meera'),
      'nobody',
    ],
    [
      'she is renumbered and her code is reused',
      renumber('Meera', 'other') + hire('meera'),
      'Meera as other',
    ],
    [
      'only her code changes',
      set('Meera', `employee_code = 'other'`) + hire('meera', 'sso'),
      'Meera as other',
    ],
    ['she and Ravi swap numbers', swap(renumber), 'Meera as ravi'],
    ['they swap only codes', swap((name, code) => set(name, `employee_code = '${code}'`)), 'Meera as ravi'],
    ['they swap only subjects', swap((name, subject) => set(name, `auth_subject = '${subject}'`)), 'nobody'],
    [
      'a mistaken subject is put right',
      set('Meera', `auth_subject = 'sso'`) + set('Meera', 'auth_subject = null'),
      'Meera as meera',
    ],
    ['she marries', set('Meera', `name = 'Meera Negi'`), 'Meera Negi as meera'],
    [
      'she leaves and returns',
      set('Meera', 'active = false') + set('Meera', `active = true, name = 'MEERA.'`),
      'MEERA. as meera',
    ],
    [
      "her record becomes a newcomer's",
      set('Meera', 'active = false') + set('Meera', `active = true, name = 'Newcomer'`),
      'nobody',
    ],
    [
      'her record is renamed, and later revived',
      set('Meera', `active = false, name = 'Newcomer'`) + set('Newcomer', 'active = true'),
      'nobody',
    ],
    [
      'her row is deleted and its id is used again',
      `delete from opening_balances;
       create temporary table former on commit drop as select id from employees where name = 'Meera';
       delete from employees where name = 'Meera';
       insert into employees select id, 'meera', null, 'Newcomer', 'Clerk', 'Theog', 'Revenue' from former`,
      'nobody',
    ],
  ];

  for (const [secret, obtain] of Object.entries(ownSecret)) {
    it.each(changes)(`keep Meera's ${secret} to her own record when %s`, async (_, change, opened) => {
      const credential = await obtain();
      await run(change);
      expect(await openedBy(credential)).toBe(opened);
    });
  }

  it.each(changes.filter(([, , opened]) => opened === 'nobody'))(
    'end her sessions when %s',
    async (_, change) => {
      const tokens = await session();
      await run(change);
      expect(await isSignedIn(tokens)).toBe(false);
    },
  );

  it('keep a code issued before an import to the first record that it meets', async () => {
    const code = await issueCode('other');
    await run(hire('other'));
    await run(set('Newcomer', `auth_subject = 'sso'`) + set('Ravi', `auth_subject = 'other'`));
    expect(await openedBy(code)).toBe('nobody');
  });

  it('do not bring back a password that a code under another subject has voided', async () => {
    const password = await ownSecret.password();
    await run(set('Meera', `auth_subject = 'sso'`));
    await issueCode();
    await run(set('Meera', 'auth_subject = null'));
    expect(await openedBy(password)).toBe('nobody');
  });

  it('tell someone whose record was deleted that it is missing, and someone renumbered that the code is wrong', async () => {
    await run(
      `delete from opening_balances; delete from employees where name = 'Ravi'; ${set('Meera', `employee_code = 'other'`)}`,
    );
    expect([(await login(undefined, 'ravi')).status, (await login()).status]).toEqual([404, 401]);
  });
});

describeOnPostgres('while a long import is under way', (context) => {
  const office = useOffice(context);
  const { login, session, refresh, issueCode, isSignedIn } = accountCalls(office);
  const during = <Result>(statements: string, work: () => Promise<Result>) =>
    context.database.transaction(({ script }) => script(statements).then(work));
  const waiting = () =>
    office.sql(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );

  it("a leaver's refreshes hold nobody up, and all end with it", async () => {
    const tokens = await session();
    const replies = await during(set('Meera', 'active = false'), () =>
      Promise.all([
        ...Array.from({ length: 10 }, () => refresh(tokens)),
        login(),
        office.ravi.apply(leave('2027-04-01')),
      ]),
    );
    expect(replies.map(({ status }) => status)).toEqual([...Array(11).fill(200), 201]);
    await office.setActive('meera', true);
    for (const { body } of replies.slice(0, -1)) expect(await isSignedIn(body)).toBe(false);
  });

  it('only the person being renumbered is asked to try again', async () => {
    await during(renumber('Meera', 'other'), async () => {
      let done = false;
      const hers = Promise.all(Array.from({ length: 12 }, () => login())).finally(() => (done = true));
      while (!done) expect((await login(undefined, 'ravi')).status).toBe(200);
      expect(new Set((await hers).map(({ status }) => status))).toEqual(new Set([503]));
    });
    expect((await login(undefined, 'other')).status).toBe(200);
  });

  it('a code for one of its new people works once it ends', async () => {
    const [code] = await during(hire('other'), async () => {
      const issuing = issueCode('other');
      await expect.poll(waiting, { timeout: 20_000 }).toHaveLength(1);
      return [issuing];
    });
    expect((await login(await code, 'other')).status).toBe(200);
  });
});

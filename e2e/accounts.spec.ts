import { issueCodes, recipientsByCode } from '../server/src/accounts/codes.js';
import { Desk } from './support/desk.js';
import type { Office } from './support/office.js';
import type { Phone } from './support/phone.js';
import { PASSWORD } from './support/servers.js';
import { expect, test } from './support/test.js';
import { loseNextReply } from './support/writes.js';

test.use({ backend: 'open database' });

const NEW_PASSWORD = 'apple orchard in Theog';

async function newcomer(office: Office) {
  const code = await office.hire('Meera Thakur');
  const records = office.server.records!;
  let oneTimeCode = '';
  await issueCodes(records, await recipientsByCode(records, [code]), async (issued) => {
    for await (const row of issued) oneTimeCode = row.one_time_code;
  });
  return { code, oneTimeCode };
}

async function fillCode(phone: Phone, { code, oneTimeCode }: { code: string; oneTimeCode: string }) {
  await phone.open();
  await phone.tap('Use a one-time code');
  await phone.field('Employee code').fill(code);
  await phone.field('One-time code').fill(oneTimeCode);
}

async function fillPassword(phone: Phone, password: string) {
  await phone.field('New password').fill(password);
  await phone.field('New password again').fill(password);
}

async function tapAndLoseReply(phone: Phone, button: string) {
  const line = await loseNextReply(phone);
  await phone.tap(button);
  await phone.sees('The server had a problem.');
  await line.mend();
}

test('a first sign-in by one-time code asks for a password, also after a reload', async ({
  office,
  phone,
}) => {
  const { code, oneTimeCode } = await newcomer(office);
  async function useCode() {
    await phone.tap('Use a one-time code');
    await phone.field('Employee code').fill(` ${code.toLowerCase()} `);
    await phone.field('One-time code').fill(oneTimeCode);
    await phone.tap('Sign in');
  }

  await phone.open();
  await phone.sees('Ask the Establishment Branch of your office for a one-time code.');
  await useCode();
  await phone.isOn('Choose a password');
  await phone.open('home');
  await phone.field('New password').fill('short');
  await phone.field('New password again').fill('other');
  await phone.tap('Save password');
  await phone.sees('Use at least 8 characters.', 'The two passwords are not the same.');
  await fillPassword(phone, NEW_PASSWORD);
  await phone.tap('Save password');
  await phone.sees('30 of 30 left');

  await phone.signOut();
  await useCode();
  await phone.sees('The employee code, password or one-time code is not right.');
  await phone.tap('Use a password');
  await phone.enterCredentials(code, NEW_PASSWORD);
  await phone.sees('30 of 30 left');
});

test('changing the password signs the other phone out', async ({ office, phone, otherPhone }) => {
  const { employee } = await office.team();
  await Promise.all([phone.signIn(employee), otherPhone.signIn(employee)]);
  await phone.tap('Profile');
  await phone.reads(`Meera Thakur Clerk Employee code ${employee} Office Block Office, Theog`);
  await phone.sees('Reporting officer', 'Kavita Negi');

  await phone.tap('Change password');
  await phone.field('Current password').fill('not my password');
  await fillPassword(phone, NEW_PASSWORD);
  await phone.tap('Save password');
  await phone.sees('This is not your current password.');
  await phone.field('Current password').fill(PASSWORD);
  await phone.tap('Save password');
  await phone.isOn('Profile');

  await otherPhone.tap('Refresh');
  await otherPhone.sees('Your session has ended.');
  await otherPhone.enterCredentials(employee);
  await otherPhone.sees('The employee code, password or one-time code is not right.');
  await otherPhone.enterCredentials(employee, NEW_PASSWORD);
  await otherPhone.sees('30 of 30 left');
});

test('an account with no service record is told so, after the right password only', async ({ phone }) => {
  await phone.open();
  await phone.enterCredentials('100009', 'a wrong guess');
  await phone.sees('The employee code, password or one-time code is not right.');
  await phone.enterCredentials('100009');
  await phone.sees('Your service record is not yet available.');
  await phone.isOn('Sign in');
});

test('an access token that has run out is renewed once, unnoticed', async ({ office, phone }) => {
  const { employee } = await office.team();
  await phone.signIn(employee);
  await office.server.records!.database.query(
    `update access_tokens set expires_at = '2020-01-01'
     where employee_id = (select id from employees where employee_code = $1)`,
    [employee],
  );
  await office.setOpenings(employee, { 'EL 2027': 45 });
  await phone.page.reload();
  await phone.sees('45 of 45 left');
  await phone.settled();
  expect(phone.callsTo('/auth/refresh')).toBe(1);
});

test('lost replies spend neither a one-time code nor the choice of a first password', async ({
  office,
  phone,
}) => {
  const slip = await newcomer(office);
  await fillCode(phone, slip);
  await tapAndLoseReply(phone, 'Sign in');
  await fillCode(phone, slip);
  await phone.tap('Sign in');
  await fillPassword(phone, NEW_PASSWORD);
  await tapAndLoseReply(phone, 'Save password');
  await phone.sees('We could not confirm that your new password was saved.');
  await phone.tap('Save password');
  await phone.sees('30 of 30 left', 'Password saved.');
  await phone.seesNo('other devices');
});

test('someone who then chooses a different first password is told which one holds', async ({
  office,
  phone,
}) => {
  await fillCode(phone, await newcomer(office));
  await phone.tap('Sign in');
  await fillPassword(phone, NEW_PASSWORD);
  await tapAndLoseReply(phone, 'Save password');
  await fillPassword(phone, 'a second thought');
  await phone.tap('Save password');
  await phone.sees('30 of 30 left', 'The password that you chose at your earlier try had been saved.');
});

test('a changed password must be new, and is confirmed after a lost reply', async ({ office, phone }) => {
  await phone.signIn((await office.team()).employee);
  await phone.tap('Profile', 'Change password');
  await phone.field('Current password').fill(PASSWORD);
  await fillPassword(phone, PASSWORD);
  await phone.tap('Save password');
  await expect(phone.field('New password')).toHaveAttribute('aria-invalid', 'true');
  await fillPassword(phone, NEW_PASSWORD);
  await tapAndLoseReply(phone, 'Save password');
  await phone.tap('Save password');
  await phone.isOn('Profile');
  await phone.sees('Password saved. Your other devices have been signed out.');
});

test('an employee code in Devanagari digits signs in', async ({ phone }) => {
  await phone.signIn('१००००३');
  await phone.sees('Sunita Sharma');
});

test('slips come back after a lost reply, and their owner learns who issued and used them', async ({
  office,
  phone,
  otherPhone,
}) => {
  const code = await office.hire('Meera Thakur');
  const { database } = office.server.records!;
  await database.query('delete from accounts where subject = upper($1)', [code]);
  const desk = new Desk(otherPhone.page, otherPhone.origin);
  await desk.signIn('100007');
  await desk.tap(/^Office desk/, 'Go to Sign-in slips');
  await desk.sees('1 person needs a slip.');
  let oneTimeCode = '';
  await desk.page.route(
    '**/office/codes',
    async (route) => {
      [{ oneTimeCode }] = (await (await route.fetch()).json()).items;
      await route.fulfill({ status: 502 });
    },
    { times: 1 },
  );
  await desk.tap('Issue 1 slip');
  await desk.sees('It is safe to try again.');
  await desk.tap('Retry');
  await desk.sees('1 slip is ready');

  await fillCode(phone, { code, oneTimeCode });
  await phone.tap('Sign in');
  await fillPassword(phone, NEW_PASSWORD);
  await phone.tap('Save password');
  const { employee: clerk } = await office.call('100007', 'GET', '/me');
  const history = `Issued by ${clerk.name} Issued 10 Mar 2027`;
  await phone.reads(history);
  await phone.reads('Used 10 Mar 2027');
  await phone.tap('I have checked these');
  await phone.seesNo('Sign-in codes for your account');
  await phone.tap('Profile');
  await phone.reads(history);
});

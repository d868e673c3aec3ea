import { expect, test } from './support/test.js';

test("a clerk's bookmark opens the desk after signing in, and does not pass to the next person", async ({
  phone,
}) => {
  await phone.open('office');
  await phone.enterCredentials('100007');
  await expect(phone.heading('To do')).toBeVisible();
  await phone.signOut();
  await phone.signIn('100001');
  await phone.isOn('Home');
  await phone.seesNo('Office desk');
});

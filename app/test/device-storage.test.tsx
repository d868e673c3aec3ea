import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openVault } from '../src/services/device/vault';
import { launch, returnToForeground, see, signIn, signOut, stored, tap, type } from './support/phone';
import { api, failNext, withStandIn } from './support/standIn';

const { keychain } = require('expo-secure-store');
const everything = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
withStandIn();
afterEach(() => failNext(null));

async function startDraft(code) {
  await signIn(code);
  await tap('Apply for leave');
  await type('Reason', 'Grandmother is unwell');
  await stored('drafts');
}

test('no name, salary, draft or token can be read in AsyncStorage, and signing out empties it', async () => {
  launch();
  await startDraft('100003');
  const { employee } = await api('100003', 'GET', '/me');
  const [payslip] = (await api('100003', 'GET', '/service-book?section=salary')).items;
  const entries = await everything();
  const readable = entries.map(([name, value]) => [name, value, Buffer.from(value, 'base64')].join()).join();
  for (const secret of [
    employee.name,
    payslip.title,
    Object.values(payslip.details)[0],
    'Grandmother',
    'stand-in:',
  ]) {
    expect(readable).not.toContain(secret);
  }
  expect(keychain.get('session')).toContain('stand-in:100003');
  expect([...keychain.values()].every((value) => value.length < 2048)).toBe(true);

  await tap('Back');
  await signOut();
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual(['notification-permission-asked']),
  );
  expect(keychain.size).toBe(0);
});

test('a cold start with no server shows the records and the draft', async () => {
  launch();
  await startDraft('100003');
  screen.unmount();
  await failNext('offline', '/', 10_000);

  launch();
  await see(/^The server cannot be reached\. Showing records from /);
  await tap(/Service Book/);
  await tap(/Salary/, 'tab');
  await see('February 2027');
  await tap('Back');
  await tap('Apply for leave');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Grandmother is unwell');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await see('Connect to the internet to do this.');
});

test('a damaged cache is dropped and fetched again, and the draft outlives it', async () => {
  launch();
  await startDraft('100001');
  screen.unmount();
  for (const [name, value] of await everything()) {
    if (name.includes('/cache/'))
      await AsyncStorage.setItem(name, name.includes('balances') ? '{' : `AAAA${value.slice(4)}`);
  }
  launch();
  await see('30 of 30 left');
  await tap('Apply for leave');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Grandmother is unwell');
});

test('an entry that could not be read is kept, and one failed read is not even noticed', async () => {
  const vault = await openVault('clerk');
  await vault.write('drafts/1', 'Apple harvest');
  const failOnce = () => jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Disk busy'));
  failOnce();
  failOnce();
  await expect(vault.read('drafts/1')).rejects.toThrow('Disk busy');
  failOnce();
  expect(await vault.read('drafts/1')).toEqual(['Apple harvest']);
});

test('expiry clears the cache and keeps the draft for its writer alone', async () => {
  launch();
  await startDraft('100001');
  await failNext('401', '/', 10_000);
  returnToForeground();
  await see(/Your session has ended/);
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain('/cache/'));
  await failNext(null);

  await signIn('100004');
  await tap('Apply for leave');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('');
  await tap('Back');
  await signOut();

  await signIn('100001');
  await tap('Apply for leave');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Grandmother is unwell');
});

test('a 35-year book and 500 pending items fit within what Android stores', async () => {
  const unique = (item) => JSON.parse(JSON.stringify(item).replace(/[0-9a-f-]{36}/g, () => randomUUID()));
  const { items: entries } = await api('100003', 'GET', '/service-book');
  const [approval] = (await api('100002', 'GET', '/approvals?kind=leave')).items;
  const overlaps = Array(10).fill({ ...approval.application, applicantName: approval.applicant.name });
  const book = Array.from({ length: 1000 }, (_, index) => unique(entries[index % entries.length]));
  const pending = Array.from({ length: 500 }, () => unique({ ...approval, overlaps }));

  const vault = await openVault('officer');
  await vault.write('book', book);
  await vault.write('pending', pending);
  expect(await vault.read('')).toEqual([book, pending]);
  const sizes = (await everything()).map(([, value]) => value.length);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('after a reinstall, the session that the keychain kept signs nobody in', async () => {
  launch();
  await signIn('100001');
  screen.unmount();
  await AsyncStorage.clear();
  launch();
  await screen.findByLabelText('Employee code');
  expect(keychain.size).toBe(0);
});

test('Home does not wait for the book to be unsealed', async () => {
  launch();
  await signIn('100003');
  screen.unmount();
  const getItem = jest.mocked(AsyncStorage.getItem);
  const read = getItem.getMockImplementation();
  getItem.mockImplementation((name) => (name.includes('query/book') ? new Promise(() => {}) : read(name)));
  try {
    launch();
    await see('Sunita Sharma');
  } finally {
    getItem.mockImplementation(read);
  }
});

test('a cached entry of the wrong shape gives a plain screen that recovers, with the draft kept', async () => {
  launch();
  await startDraft('100001');
  screen.unmount();
  const vault = await openVault(JSON.parse(keychain.get('session')).employeeId);
  await vault.write('cache/3/query/balances(undefined)', {
    endpointName: 'balances',
    value: { value: { items: 7 } },
  });
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  launch();
  await see('This screen could not be shown');
  logged.mockRestore();
  await tap('Start again');
  await see('30 of 30 left');
  await tap('Apply for leave');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Grandmother is unwell');
});

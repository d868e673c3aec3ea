import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openVault } from '../src/services/device/vault';
import device from './fixtures/device-0.2.0.json';
import { launch, see, tap } from './support/phone';
import { api, hireTeam, withStandIn } from './support/standIn';

withStandIn();

const typed = {
  leaveTypeCode: 'EL',
  fromDate: '2027-04-05',
  toDate: '2027-04-09',
  halfDay: false,
  reason: 'Apple harvest ',
  leaveAddress: '',
  contact: '',
};
const body = { ...typed, reason: 'Apple harvest', leaveAddress: null, contact: null };

/** Leaves the device as release 0.1.0 did when it was killed in the middle of a submission. */
async function killedWhileSending(code, { arrived, form = typed }) {
  await hireTeam(code, `${code}-officer`);
  const { id: employeeId } = (await api(code, 'GET', '/me')).employee;
  const token = `stand-in:${code}`;
  const session = {
    accessToken: token,
    refreshToken: token,
    employeeId,
    employeeCode: code,
    mustSetPassword: false,
  };
  require('expo-secure-store').keychain.set('session', JSON.stringify(session));
  const attempt = {
    write: { type: 'submit', kind: 'leave', body },
    key: 'k1',
    startedAt: Date.now(),
    sending: true,
  };
  const vault = await openVault(employeeId);
  await vault.write('drafts/1', { forms: { leave: form }, attempts: { leave: attempt } });
  await vault.write('cache/1/feed', { today: '2027-03-09' });
  if (arrived) await api(code, 'POST', '/leave-applications', body, { 'Idempotency-Key': 'k1' });
  return vault;
}

const reasonsOf = async (code) =>
  (await api(code, 'GET', '/leave-applications')).items.map(({ reason }) => reason);

test.each([true, false])(
  'an attempt stored by 0.1.0 completes once (it had arrived: %s)',
  async (arrived) => {
    const vault = await killedWhileSending(`E-${arrived}`, { arrived });
    launch();
    await see('Sent to Kavita Negi: Earned Leave, 5–9 Apr 2027.');
    expect(await reasonsOf(`E-${arrived}`)).toEqual(['Apple harvest']);
    expect(await vault.read('cache/1/')).toEqual([]);
  },
);

test('what was typed into 0.1.0 after its attempt left is kept, and asked about', async () => {
  await killedWhileSending('E-edited', { arrived: true, form: { ...typed, reason: 'Plum harvest' } });
  launch();
  await see(/^Your earlier try had gone through/);
  await tap('View');
  await tap('Use my changes for a new application');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Plum harvest');
  expect(await reasonsOf('E-edited')).toEqual(['Apple harvest']);
});

// The keychain and storage as release 0.2.0 left them, after a submission whose request was lost.
test('a device that 0.2.0 wrote opens with its drafts, and its unconfirmed write goes once under its key', async () => {
  for (const entry of Object.entries(device.keychain)) require('expo-secure-store').keychain.set(...entry);
  await AsyncStorage.multiSet(Object.entries(device.storage));
  launch();
  await see('We could not confirm that your leave application was sent.');
  await tap(/^My Tours/);
  await tap('New');
  expect(await screen.findByLabelText('Purpose')).toHaveDisplayValue('Inspection of the nursery');
  await tap('Back');
  await tap('Back');
  await tap('View');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('सेब की तुड़ाई');
  await tap('Retry');
  await see(/^Sent to .*: Earned Leave, 5–9 Apr 2027\.$/);
  expect((await api('100001', 'GET', '/leave-applications')).items).toMatchObject([
    { reason: 'सेब की तुड़ाई', requestKey: 'ef84318dff81a94cb5af38dae2d89bba' },
  ]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('cache/2/');
});

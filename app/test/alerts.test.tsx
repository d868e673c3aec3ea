import { act, screen, waitFor } from '@testing-library/react-native';
import { launch, returnToForeground, see, signIn, signOut, tap } from './support/phone';
import { api, applyFor, approve, withStandIn } from './support/standIn';

const { tray } = require('expo-notifications');
withStandIn();

test('a decision raises one notification, which opens the leave and is not repeated by a restart', async () => {
  const leave = await applyFor('100001', '2027-04-05', '2027-04-09');
  launch();
  await signIn('100001');
  await see('5 pending');
  expect(tray.shown).toEqual([]);

  await approve(leave);
  returnToForeground();
  await waitFor(() => expect(tray.shown).toHaveLength(1));
  expect(tray.shown[0]).toEqual({
    identifier: leave.id,
    title: 'Your leave was approved',
    body: '5–9 Apr 2027',
    data: { mine: true, kind: 'leave', id: leave.id },
  });
  act(() => tray.onTap(tray.shown[0]));
  await see('Remarks: Enjoy it');

  screen.unmount();
  await applyFor('100001', '2027-04-12');
  launch();
  await see('24 of 30 left');
  expect([tray.shown.length, tray.asked]).toEqual([1, 1]);

  await signOut();
  expect(tray.shown).toEqual([]);
});

test('with permission denied nothing is raised, and Home has the counts', async () => {
  tray.answer = false;
  launch();
  await signIn('100002');
  const { counts } = await api('100002', 'GET', '/me');
  const leave = await applyFor('100001', '2027-05-03');
  returnToForeground();
  await see(`Pending approvals (${counts.pendingApprovals + 1})`);
  await signOut();

  await signIn('100001');
  await approve(leave);
  returnToForeground();
  await tap(/My Leave/);
  await tap('Approved', 'radio');
  await see('3 May 2027');
  expect([tray.shown.length, tray.asked]).toEqual([0, 1]);
});

test('an officer hears of a cancellation, and of a backlog in one summary', async () => {
  const leave = await approve(await applyFor('100001', '2027-06-01'));
  launch();
  await signIn('100002');
  await api('100001', 'POST', `/leave-applications/${leave.id}/cancel`, {
    version: 2,
    cancelReason: 'Private matter',
  });
  returnToForeground();
  await waitFor(() => expect(tray.shown).toHaveLength(1));
  expect(tray.shown[0].title).toMatch(/ cancelled leave$/);
  expect(JSON.stringify(tray.shown)).not.toMatch(/Private|Apple|Enjoy/);

  screen.unmount();
  for (const date of ['2027-06-07', '2027-06-08', '2027-06-09']) await applyFor('100001', date);
  const withdrawn = await applyFor('100001', '2027-06-10');
  await api('100001', 'DELETE', `/leave-applications/${withdrawn.id}?version=1`);
  launch();
  await waitFor(() => expect(tray.shown).toHaveLength(2));
  expect(tray.shown[1]).toMatchObject({
    title: '3 new',
    data: { mine: false, kind: 'leave' },
  });
});

test('an alert goes when its application is withdrawn', async () => {
  launch();
  await signIn('100002');
  const { id } = await applyFor('100001', '2027-07-05');
  returnToForeground();
  await waitFor(() => expect(tray.shown).toHaveLength(1));
  await api('100001', 'DELETE', `/leave-applications/${id}?version=1`);
  returnToForeground();
  await waitFor(() => expect(tray.shown).toEqual([]));
});

import { expect, test } from 'vitest';
import { act, applicantAction, cancelledOnceStarted, replay, submit } from '../src';
import { approvedLeave, noonOn, officer, pendingLeave, step, TODAY } from './support';

test('leave across New Year is reserved, debited and restored in its own years', () => {
  const submitted = pendingLeave('2027-12-29', '2028-01-02');
  expect(submitted.moves).toMatchObject([
    { year: 2027, kind: 'reserve', change: -30 },
    { year: 2028, kind: 'reserve', change: -20 },
  ]);
  const approved = step(submitted.application, 'approve');
  const cancelled = step(approved.application, 'cancel', { now: noonOn('2027-12-31') });
  expect(cancelled.application).toMatchObject({ status: 'cancelled', daysRestored: 3, version: 3 });
  expect(replay([...submitted.moves, ...approved.moves, ...cancelled.moves])).toMatchObject([
    { year: 2027, pending: 0, used: 20 },
    { year: 2028, pending: 0, used: 0 },
  ]);
});

test.each(['delete', 'reject'])('%s releases what was reserved', (type) => {
  const { application } = pendingLeave('2027-03-18', '2027-03-22');
  expect(step(application, type).moves).toMatchObject([{ year: 2027, kind: 'release', change: 50 }]);
});

test.each([
  ['2027-03-11', '2027-03-15', false, 5, false],
  ['2027-03-10', '2027-03-14', false, 5, true],
  ['2027-03-06', '2027-03-10', false, 1, true],
  ['2027-03-10', '2027-03-10', true, 0.5, true],
])('cancelling %s to %s on 10 March', (fromDate, toDate, halfDay, daysRestored, started) => {
  const { application } = step(approvedLeave(fromDate, toDate, { halfDay }), 'cancel');
  expect([application.daysRestored, cancelledOnceStarted(application)]).toEqual([daysRestored, started]);
});

test('cancelling closes at midnight in India after the last day', () => {
  const leave = approvedLeave('2027-03-08', '2027-03-10');
  expect(step(leave, 'cancel', { now: new Date('2027-03-10T18:29:59Z') }).event).toBe('cancelled');
  expect(step(leave, 'cancel', { now: new Date('2027-03-10T18:30:00Z') })).toEqual({ code: 'already-ended' });
  expect([TODAY, '2027-03-11'].map((today) => applicantAction(leave, today))).toEqual(['cancel', null]);
});

test('who is asking is checked before version and status', () => {
  const { application } = pendingLeave('2027-03-18', '2027-03-22');
  expect(step(application, 'approve', { actorId: 'clerk', deleted: true }).code).toBe('own-application');
  expect(step(application, 'approve', { actorId: 'stranger', deleted: true }).code).toBe('not-found');
  expect(step(application, 'delete', { actorId: 'officer' }).code).toBe('not-found');
  expect(step(application, 'approve', { deleted: true })).toEqual({ code: 'changed', current: null });
  expect(step(application, 'cancel')).toEqual({ code: 'changed', current: application });
  const circumstances = { actor: { id: 'clerk' }, now: noonOn(TODAY), deleted: false };
  expect(act(application, { type: 'delete', version: 2 }, circumstances).code).toBe('changed');
});

test('a tour runs the same cycle and moves no balance', () => {
  const tour = {
    purpose: 'Audit',
    destination: 'Rohru',
    mode: 'road',
    estimatedCost: null,
    fromDate: TODAY,
    toDate: '2027-03-12',
  };
  const submitted = submit(
    { kind: 'tour', ...tour },
    { id: 't', employeeId: 'clerk', approver: officer, now: noonOn(TODAY) },
  );
  const approved = step(submitted.application, 'approve');
  const cancelled = step(approved.application, 'cancel');
  expect(cancelled.application).toMatchObject({ days: 3, status: 'cancelled' });
  expect([submitted, approved, cancelled].flatMap(({ moves }) => moves)).toMatchObject([]);
});

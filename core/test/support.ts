import { act, submit } from '../src';

export const TODAY = '2027-03-10';
export const noonOn = (date) => new Date(`${date}T12:00:00+05:30`);
export const officer = { id: 'officer', name: 'Kavita Negi', designation: 'Director' };

export const earned = {
  code: 'EL',
  name: 'Earned Leave',
  allowsHalfDay: false,
  maxDaysPerApplication: null,
  carriesForward: false,
  countsHolidays: true,
  needsBalance: true,
  chargedTo: null,
  chargeRate: 1,
  offered: true,
};

export function pendingLeave(fromDate, toDate, more = {}) {
  const request = {
    leaveTypeCode: 'EL',
    halfDay: false,
    reason: 'Harvest',
    leaveAddress: null,
    contact: null,
  };
  return submit(
    { kind: 'leave', type: earned, holidays: [], ...request, fromDate, toDate, ...more },
    { id: `leave-${fromDate}`, employeeId: 'clerk', approver: officer, now: noonOn(TODAY) },
  );
}

export function step(application, type, { actorId, ...more }: any = {}): any {
  const actor = { id: actorId ?? (type === 'approve' || type === 'reject' ? 'officer' : 'clerk') };
  const action = { type, version: application.version, remarks: null, cancelReason: 'Not needed' };
  return act(application, action, { actor, now: noonOn(TODAY), deleted: false, ...more });
}

export const approvedLeave = (fromDate, toDate, more = {}) =>
  step(pendingLeave(fromDate, toDate, more).application, 'approve').application;

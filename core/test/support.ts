import { act, submit } from '../src';

export const TODAY = '2027-03-10';
export const noonOn = (date) => new Date(`${date}T12:00:00+05:30`);
export const officer = { id: 'officer', name: 'Kavita Negi', designation: 'Director' };

export function pendingLeave(fromDate, toDate, more = {}) {
  const request = {
    leaveTypeCode: 'EL',
    leaveTypeName: 'Earned Leave',
    halfDay: false,
    reason: 'Harvest',
    leaveAddress: null,
    contact: null,
  };
  return submit(
    { kind: 'leave', ...request, fromDate, toDate, ...more },
    { id: `leave-${fromDate}`, employeeId: 'clerk', approver: officer, now: noonOn(TODAY) },
  );
}

export function step(application, type, more = {}): any {
  const actorId = type === 'approve' || type === 'reject' ? 'officer' : 'clerk';
  const action = { type, version: application.version, remarks: null, cancelReason: 'Not needed' };
  return act(application, action, { actorId, now: noonOn(TODAY), deleted: false, ...more });
}

export const approvedLeave = (fromDate, toDate, more = {}) =>
  step(pendingLeave(fromDate, toDate, more).application, 'approve').application;

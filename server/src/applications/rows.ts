import type { Application, LeaveApplication, Status, TourApplication } from '@employee-records/core';

/** Every field of both kinds, with the approver flattened. Those of the other kind are null. */
export type ApplicationRow = Omit<LeaveApplication, 'kind' | 'approver' | 'status'> &
  Omit<TourApplication, 'kind' | 'approver' | 'status'> & {
    kind: Application['kind'];
    status: Status | 'deleted';
    approverName: string;
    approverDesignation: string;
  };

const leaveTypeName = (row: string) =>
  `coalesce((select name from leave_types where code = ${row}.leave_type_code), ${row}.leave_type_code)`;

/** SQL for an `ApplicationRow`, from an application `a` that has been joined `withApprover`. */
export const applicationColumns = `
  a.id, a.kind, a.employee_id as "employeeId", a.approver_id as "approverId", approver.name as "approverName",
  approver.designation as "approverDesignation", a.status, a.version, a.from_date as "fromDate",
  a.to_date as "toDate", a.days, a.leave_type_code as "leaveTypeCode", ${leaveTypeName('a')} as "leaveTypeName",
  a.half_day as "halfDay", a.reason, a.leave_address as "leaveAddress", a.contact,
  a.days_restored as "daysRestored", a.purpose, a.destination, a.mode, a.estimated_cost as "estimatedCost",
  a.remarks, a.cancel_reason as "cancelReason", a.created_at as "createdAt", a.decided_at as "decidedAt",
  a.cancelled_at as "cancelledAt"`;

export const withApprover = 'left join employees approver on approver.id = a.approver_id';

/** SQL for the wire's `Brief`, from a row of `applications`. */
export const briefJson = (row: string): string => `json_build_object(
  'id', ${row}.id, 'kind', ${row}.kind,
  'applicantName', (select name from employees where id = ${row}.employee_id),
  'label', coalesce(${row}.destination, ${leaveTypeName(row)}),
  'fromDate', ${row}.from_date, 'toDate', ${row}.to_date, 'status', ${row}.status)`;

/** A deleted application comes back as it last was: pending. */
export function toApplication(row: ApplicationRow): Application {
  const common = {
    id: row.id,
    kind: row.kind,
    employeeId: row.employeeId,
    approverId: row.approverId,
    approver: { id: row.approverId, name: row.approverName, designation: row.approverDesignation },
    fromDate: row.fromDate,
    toDate: row.toDate,
    days: row.days,
    status: row.status === 'deleted' ? 'pending' : row.status,
    version: row.version,
    remarks: row.remarks,
    cancelReason: row.cancelReason,
    createdAt: row.createdAt,
    decidedAt: row.decidedAt,
    cancelledAt: row.cancelledAt,
  };
  if (row.kind === 'tour') {
    const { kind, purpose, destination, mode, estimatedCost } = row;
    return Object.assign(common, { kind, purpose, destination, mode, estimatedCost });
  }
  const { kind, leaveTypeCode, leaveTypeName, halfDay, reason, leaveAddress, contact, daysRestored } = row;
  const leave = { kind, leaveTypeCode, leaveTypeName, halfDay, reason, leaveAddress, contact, daysRestored };
  return Object.assign(common, leave);
}

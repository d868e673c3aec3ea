import type { Application, Brief, LeaveApplication, Status, TourApplication } from '@employee-records/core';
import { leaveApplication, tourApplication } from '@employee-records/core/replies';
import { personWithId } from '../accounts/employee.js';

/** Every field of both kinds. In a row, those of the other kind are null. */
type Fields = Omit<LeaveApplication, 'kind'> & Omit<TourApplication, 'kind'> & Pick<Application, 'kind'>;

export interface ApplicationRow extends Omit<Fields, 'status'> {
  status: Status | 'deleted';
  /** The approver, or null for recorded leave that no officer holds. Its clerk is then shown as approver. */
  officerId: string | null;
}

/** How a field is read from an application `a`, and the column, if any, that a step writes it to. */
interface Column {
  read: string;
  name?: string;
  written?: 'once' | 'each step';
}

const fixed = (name: string): Column => ({ name, read: `a.${name}`, written: 'once' });
const changing = (name: string): Column => ({ ...fixed(name), written: 'each step' });
const person = (name: string): Column => ({ ...changing(name), read: personWithId(`a.${name}`) });

/** SQL for an application's number, such as `L-1042`. The letter keeps a spreadsheet from respelling it. */
export const numberOf = (row: string): string => `upper(left(${row}.kind, 1)) || '-' || ${row}.write_order`;

const ofLeaveType = (row: string, column: string) =>
  `(select ${column} from leave_types where code = ${row}.leave_type_code)`;
const leaveTypeName = (row: string) => `coalesce(${ofLeaveType(row, 'name')}, ${row}.leave_type_code)`;
const approverId = 'coalesce(a.approver_id, a.decided_by)';

export const COLUMNS = {
  id: fixed('id'),
  kind: fixed('kind'),
  number: { read: numberOf('a') },
  employeeId: fixed('employee_id'),
  approverId: { read: approverId },
  approver: { read: personWithId(approverId) },
  status: changing('status'),
  version: changing('version'),
  fromDate: fixed('from_date'),
  toDate: fixed('to_date'),
  days: fixed('days'),
  remarks: changing('remarks'),
  cancelReason: changing('cancel_reason'),
  createdAt: fixed('created_at'),
  decidedAt: changing('decided_at'),
  decidedBy: person('decided_by'),
  cancelledAt: changing('cancelled_at'),
  cancelledBy: person('cancelled_by'),
  restoredFrom: changing('restored_from'),
  reassignedAt: changing('reassigned_at'),
  reassignedBy: person('reassigned_by'),
  requestKey: fixed('request_key'),

  leaveTypeCode: fixed('leave_type_code'),
  leaveTypeName: { read: leaveTypeName('a') },
  leaveTypeNameHi: { read: ofLeaveType('a', 'name_hi') },
  halfDay: fixed('half_day'),
  half: fixed('half'),
  freeDates: { ...fixed('free_dates'), read: 'to_json(a.free_dates)' },
  chargedTo: fixed('charged_to'),
  chargeRate: fixed('charge_rate'),
  orderNumber: fixed('order_number'),
  reason: fixed('reason'),
  leaveAddress: fixed('leave_address'),
  contact: fixed('contact'),
  daysRestored: changing('days_restored'),

  purpose: fixed('purpose'),
  destination: fixed('destination'),
  mode: fixed('mode'),
  estimatedCost: fixed('estimated_cost'),
} satisfies Record<keyof Fields, Column> as Record<keyof Fields, Column>;

/** SQL for an `ApplicationRow`, from an application `a`. */
export const applicationColumns = Object.entries(COLUMNS)
  .map(([field, { read }]) => `${read} as "${field}"`)
  .concat('a.approver_id as "officerId"')
  .join(', ');

const FIELDS = { leave: leaveApplication.keyof().options, tour: tourApplication.keyof().options };

/** A deleted application comes back as it last was: pending. */
export function toApplication(row: ApplicationRow): Application {
  const application: Record<string, unknown> = {};
  for (const field of FIELDS[row.kind]) application[field] = row[field];
  if (row.status === 'deleted') application.status = 'pending';
  return application as Application;
}

/** The key that an application was submitted under is for its applicant alone. */
export const seenBy = (employeeId: string, application: Application): Application =>
  application.employeeId === employeeId ? application : { ...application, requestKey: null };

/** SQL for the wire's `Brief`, from a row of `applications` and its applicant's row of `employees`. */
export function briefJson(
  row: string,
  applicant: string,
  lastDate: 'to_date' | 'blocked_until' = 'to_date',
): string {
  const fields = Object.entries({
    id: `${row}.id`,
    kind: `${row}.kind`,
    applicantName: `${applicant}.name`,
    applicantCode: `${applicant}.employee_code`,
    office: `${applicant}.office`,
    label: `coalesce(${row}.destination, ${leaveTypeName(row)})`,
    labelHi: ofLeaveType(row, 'name_hi'),
    fromDate: `${row}.from_date`,
    toDate: `${row}.${lastDate}`,
    status: `${row}.status`,
  } satisfies Record<keyof Brief, string>);
  return `json_build_object(${fields.map(([field, value]) => `'${field}', ${value}`).join(', ')})`;
}

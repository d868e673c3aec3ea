import type {
  Application,
  Forward,
  LeaveApplication,
  LeaveType,
  Person,
  Status,
  TourApplication,
} from '@employee-records/core';
import { leaveApplication, tourApplication } from '@employee-records/core/replies';
import { personJson, personWithId } from '../accounts/employee.js';
import { isoInstant, jsonObject, selectList } from '../database/json.js';

/** Every field of both kinds. In a row, those of the other kind are null. */
type Fields = Omit<LeaveApplication, 'kind'> & Omit<TourApplication, 'kind'> & Pick<Application, 'kind'>;

type PersonField = { [Field in keyof Fields]: Person extends Fields[Field] ? Field : never }[keyof Fields];
type NameField = 'leaveTypeName' | 'leaveTypeNameHi';

/** An application as it is stored, with ids in place of people. */
export interface StoredRow
  extends Omit<Fields, 'status' | 'forwards' | PersonField | NameField>, Record<PersonField, string | null> {
  status: Status | 'deleted';
  forwards: Forward[] | null;
  /** The approver, or null for recorded leave that no officer holds. Its clerk is then shown as approver. */
  officerId: string | null;
}

/** The people and leave types that some rows refer to. */
export interface Names {
  people: Person[];
  types: Pick<LeaveType, 'code' | 'name' | 'nameHi'>[];
}

export type ApplicationRow = StoredRow & Names;

/** How a field is read from an application `a` or found by name, and the column that a step writes it to. */
interface Column {
  read?: string;
  find?(names: Names, row: StoredRow, value: string | null): unknown;
  name?: string;
  written?: 'once' | 'each step';
}

export const personIn = ({ people }: Pick<Names, 'people'>, id: string | null): Person | null =>
  (id && people.find((person) => person.id === id)) || null;

const typeIn = ({ types }: Names, row: StoredRow) => types.find(({ code }) => code === row.leaveTypeCode);

const fixed = (name: string): Column => ({ name, read: `a.${name}`, written: 'once' });
const changing = (name: string): Column => ({ ...fixed(name), written: 'each step' });
const instant = (column: Column): Column => ({ ...column, read: isoInstant(`a.${column.name}`) });
const person = (name: string): Column => ({ ...changing(name), find: (names, _, id) => personIn(names, id) });

/** SQL for an application's number, such as `L-1042`. The letter keeps a spreadsheet from respelling it. */
export const numberOf = (row: string): string => `upper(left(${row}.kind, 1)) || '-' || ${row}.write_order`;

const forward = jsonObject({
  by: personWithId('f.by_id'),
  to: personWithId('f.to_id'),
  remarks: 'f.remarks',
  at: isoInstant('f.at'),
} satisfies Record<keyof Forward, string>);

const forwards: Column = {
  read: `case when a.forwarded_by is not null then
    (select json_agg(${forward} order by f.place) from forwards f where f.application_id = a.id) end`,
  find: (_, row) => row.forwards ?? [],
};

export const COLUMNS = {
  id: fixed('id'),
  kind: fixed('kind'),
  number: { read: numberOf('a') },
  employeeId: fixed('employee_id'),
  approverId: { read: 'coalesce(a.approver_id, a.decided_by)' },
  approver: { find: (names, row) => personIn(names, row.approverId) },
  status: changing('status'),
  version: changing('version'),
  fromDate: fixed('from_date'),
  toDate: fixed('to_date'),
  days: fixed('days'),
  remarks: changing('remarks'),
  cancelReason: changing('cancel_reason'),
  createdAt: instant(fixed('created_at')),
  decidedAt: instant(changing('decided_at')),
  decidedBy: person('decided_by'),
  cancelledAt: instant(changing('cancelled_at')),
  cancelledBy: person('cancelled_by'),
  restoredFrom: changing('restored_from'),
  reassignedAt: instant(changing('reassigned_at')),
  reassignedBy: person('reassigned_by'),
  forwards,
  requestKey: fixed('request_key'),

  leaveTypeCode: fixed('leave_type_code'),
  leaveTypeName: { find: (names, row) => typeIn(names, row)?.name ?? row.leaveTypeCode },
  leaveTypeNameHi: { find: (names, row) => typeIn(names, row)?.nameHi ?? null },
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

/** SQL for a `StoredRow`, from an application `a`. */
export const storedColumns = selectList({
  ...Object.fromEntries(
    Object.entries(COLUMNS).flatMap(([field, { read }]) => (read ? [[field, read]] : [])),
  ),
  officerId: 'a.approver_id',
});

/** SQL for the ids of everyone whom a row of `applications` names. */
export const peopleIn = (row: string): string =>
  `array[${row}.employee_id, ${row}.approver_id, ${row}.decided_by, ${row}.cancelled_by, ${row}.reassigned_by]`;

export const peopleWithIds = (ids: string): string =>
  `array_to_json(array(select ${personJson('person')} from employees person where person.id = any(${ids})))`;

/** SQL for an `ApplicationRow`, which brings its own names, from an application `a`. */
export const applicationColumns = `${storedColumns}, ${peopleWithIds(peopleIn('a'))} as people,
  array_to_json(array(
    select json_build_object('code', code, 'name', name, 'nameHi', name_hi) from leave_types
    where code = a.leave_type_code)) as types`;

function shapeOf(fields: (keyof Fields)[]) {
  // An object that is copied whole keeps a fixed layout, which makes it much quicker to write as JSON.
  const blank: Record<string, unknown> = Object.fromEntries(fields.map((field) => [field, null]));
  return {
    blank,
    columns: fields.map((field) => ({ field: field as PersonField, find: COLUMNS[field].find })),
  };
}

const SHAPES = {
  leave: shapeOf(leaveApplication.keyof().options),
  tour: shapeOf(tourApplication.keyof().options),
};

/** A deleted application comes back as it last was: pending. */
export function toApplication(row: ApplicationRow): Application;
export function toApplication(row: StoredRow, names: Names): Application;
export function toApplication(row: StoredRow, names: Names = row as ApplicationRow): Application {
  const { blank, columns } = SHAPES[row.kind];
  const application = { ...blank };
  for (const { field, find } of columns)
    application[field] = find ? find(names, row, row[field]) : row[field];
  if (row.status === 'deleted') application.status = 'pending';
  return application as Application;
}

/** The key that an application was submitted under is for its applicant alone. */
export const seenBy = (employeeId: string, application: Application): Application =>
  application.employeeId === employeeId ? application : { ...application, requestKey: null };

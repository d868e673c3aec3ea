import type { Person } from '@employee-records/core';
import type { Queryable } from '../database/database.js';

/** SQL for the wire's `Employee`, from a row of `employees`. */
export const employeeJson = (row: string): string => `json_build_object(
  'id', ${row}.id, 'employeeCode', ${row}.employee_code, 'authSubject', ${row}.auth_subject,
  'name', ${row}.name, 'designation', ${row}.designation, 'office', ${row}.office,
  'department', ${row}.department, 'reportingOfficerId', ${row}.reporting_officer_id, 'active', ${row}.active,
  'joinedOn', ${row}.joined_on, 'leftOn', ${row}.left_on)`;

/** SQL for the wire's `Person`, from a row of `employees`. */
export const personJson = (row: string): string => `json_build_object(
  'id', ${row}.id, 'employeeCode', ${row}.employee_code, 'name', ${row}.name,
  'designation', ${row}.designation, 'office', ${row}.office, 'active', ${row}.active)`;

/** SQL for the `Person` with an id, which may be null. */
export const personWithId = (id: string): string =>
  `case when ${id}::uuid is not null then (select ${personJson('person')} from employees person where person.id = ${id}) end`;

export async function readPerson(database: Queryable, id: string): Promise<Person | null> {
  const [row] = await database.query<{ person: Person }>(`select ${personWithId('$1')} as person`, [id]);
  return row?.person ?? null;
}

/** SQL for the `Person` who takes an employee's applications: null when missing, inactive or themselves. */
export const reportingOfficerOf = (row: string): string => `(
  select ${personJson('officer')} from employees officer
  where officer.id = ${row}.reporting_officer_id and officer.active and officer.id <> ${row}.id)`;

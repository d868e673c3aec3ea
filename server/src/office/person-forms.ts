import { dateInIndia, yearOf, type Employee } from '@employee-records/core';
import type { ImportReport } from '@employee-records/core/import-messages';
import {
  codesRequest,
  type MovedReply,
  type NewPersonRequest,
  type OfficerRequest,
  type PersonChangeRequest,
  type PersonReply,
} from '@employee-records/core/office';
import { REMOVE } from '@employee-records/core/typed-values';
import { takeTurn, type LoadOptions } from '../personnel/load.js';
import { formRows, fromForm, type Fields, type GivenRows } from '../personnel/rows.js';
import { Refused } from '../refused.js';
import { issueSlips } from './codes.js';
import { changeAtDesk, refusalOf, wasSaved } from './records.js';
import { sendToPresentOfficer } from './reporting-lines.js';
import { findInReach, findPerson } from './scope.js';
import type { Desk } from './write.js';

/** What an upload leaves out, or is refused for, because this clerk may not do it. */
const NOT_ALLOWED = ['own-rows', 'clerks-kept', 'officer-kept', 'line-above-kept', 'clerk-as-officer'];

/** Whoever fills in a form has the stored values in sight, so it needs no `overwrite` of its own. */
async function submit(desk: Desk, rows: GivenRows[], options: LoadOptions): Promise<ImportReport> {
  const report = await changeAtDesk(desk, fromForm(...rows), { ...options, byForm: true, overwrite: true });
  if ([...report.faults, ...report.noteDetails].some(({ code }) => NOT_ALLOWED.includes(code)))
    throw new Refused({ code: 'not-allowed' });
  if (report.faultCount > 0) throw refusalOf(report);
  return report;
}

/** Faults of that column are then given under the form's own name for it. */
function underField(rows: GivenRows, column: string, field: string): GivenRows {
  const given = rows.columns[column];
  return given ? { ...rows, columns: { ...rows.columns, [column]: { ...given, heading: field } } } : rows;
}

async function asRow(desk: Desk, given: Partial<Employee>, stored?: Employee): Promise<GivenRows> {
  const { reportingOfficerId: officerId, authSubject, joinedOn, leftOn } = given;
  const code = given.employeeCode ?? stored?.employeeCode;
  const row: Fields = {
    employee_code: code,
    previous_code: code === stored?.employeeCode ? undefined : stored?.employeeCode,
    name: given.name,
    designation: given.designation,
    office: given.office,
    department: given.department,
    reporting_officer_code:
      officerId && (await findPerson(desk.transaction, desk.clerk, officerId)).employeeCode,
    active: given.active,
    auth_subject: authSubject === (stored?.authSubject ?? code) ? undefined : authSubject,
    joined_on: joinedOn === null ? REMOVE : joinedOn,
    left_on: leftOn === null ? REMOVE : leftOn,
  };
  return formRows('employees', [row]);
}

export async function addPerson(desk: Desk, request: NewPersonRequest): Promise<PersonReply> {
  const { employeeCode, openings, asOn, dryRun, confirm } = request;
  const today = dateInIndia(desk.now);
  const person = underField(await asRow(desk, request), 'reporting_officer_code', 'reportingOfficerId');
  const balances = openings.flatMap(({ leaveTypeCode, opening }, index) => {
    const row = {
      employee_code: employeeCode,
      leave_type: leaveTypeCode,
      year: yearOf(today),
      opening,
      as_on: asOn || today,
    };
    return opening === '' ? [] : [underField(formRows('openings', [row]), 'opening', `opening${index}`)];
  });
  const report = await submit(desk, [{ ...person, onlyNew: true }, ...balances], {
    dryRun,
    expect: confirm,
    logAs: { action: 'add-person' },
  });
  if (!wasSaved(report)) return { employee: null, report };

  const [added] = await desk.transaction.query<{ id: string }>(
    'select id from employees where upper(employee_code) = upper($1)',
    [report.changedEmployees[0]?.employeeCode],
  );
  const employee = await findPerson(desk.transaction, desk.clerk, added?.id ?? '');
  const slips = request.slip
    ? await issueSlips(desk, codesRequest.parse({ employeeIds: [employee.id] }))
    : undefined;
  return { employee, report, slip: slips?.items[0] };
}

/** The row names the person by code, which must therefore stay theirs until it is saved. */
async function findForChange(desk: Desk, id: string, act: 'records' | 'officer', dryRun = false) {
  if (!dryRun) await takeTurn(desk.transaction);
  return findInReach(desk, id, act);
}

export async function changePerson(
  desk: Desk,
  id: string,
  request: PersonChangeRequest,
): Promise<PersonReply> {
  const { dryRun, confirm, moveApplications, reportingOfficerId: officerId, ...fields } = request;
  const stored = await findForChange(desk, id, 'records', dryRun);
  const reportingOfficerId = officerId === stored.reportingOfficerId ? undefined : officerId;
  const row = await asRow(desk, { ...fields, reportingOfficerId }, stored);
  const report = await submit(desk, [underField(row, 'reporting_officer_code', 'reportingOfficerId')], {
    dryRun,
    expect: confirm,
    moveApplications,
    logAs: { action: 'edit-person' },
  });
  return { employee: await findPerson(desk.transaction, desk.clerk, id), report };
}

/** Choosing the officer whom someone is handed over to makes that their own. */
export async function changeOfficer(
  desk: Desk,
  id: string,
  { officerId, reassign, dryRun, confirm }: OfficerRequest,
): Promise<MovedReply & { report: ImportReport }> {
  const stored = await findForChange(desk, id, 'officer', dryRun);
  const row = await asRow(desk, { reportingOfficerId: officerId }, stored);
  const report = await submit(desk, [underField(row, 'reporting_officer_code', 'officerId')], {
    dryRun,
    expect: confirm,
    moveApplications: reassign,
    logAs: { action: 'officer', officerId },
  });
  // The officer may be the present one already, with applications still held by the last.
  if (reassign && wasSaved(report) && report.changed === 0)
    return { ...(await sendToPresentOfficer(desk, id)), report };
  return { people: report.changed, applications: report.movedApplications ?? 0, leftOut: [], report };
}

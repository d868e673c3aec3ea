// What an officer reads about one application, and a list of them does without.
import {
  busiestDate,
  dateInIndia,
  wholeAbsence,
  type Approval,
  type Approvals,
  type Brief,
  type DateRange,
  type Stretch,
} from '@employee-records/core';
import { callerRead, type Caller } from '../accounts/caller.js';
import { personWithId } from '../accounts/employee.js';
import type { Context } from '../context.js';
import { jsonObject } from '../database/json.js';
import { holidaysAt, type LeavePolicy } from '../leave-account/policy.js';
import { briefColumns, briefJoins } from './briefs.js';
import { AWAY_UNTIL, FROM_OWN_STAFF, READABLE } from './readers.js';

const IN_SAME_OFFICE = 'office_key(e.office) = office_key($office)';

const colleaguesAwayAmong = (source: string) => `
  select json_build_object('employeeId', e.id, 'fromDate', a.from_date, 'toDate', ${AWAY_UNTIL})
  from applications a join employees e on e.id = a.employee_id
  where ${source} and a.blocked_until >= $fromDate and a.from_date <= $toDate and a.status <> 'pending'
    and ${AWAY_UNTIL} >= greatest(a.from_date, $fromDate) and e.id <> $employeeId and ${IN_SAME_OFFICE}`;

const stretchColumns = { ...briefColumns, toDate: 'a.blocked_until', halfDay: 'a.half_day', half: 'a.half' };

interface Surroundings {
  /** Those in the applicant's office who report to the caller, or to one who forwarded the application. */
  staffIds: string[];
  colleaguesAway: (DateRange & { employeeId: string })[];
  otherLeave: (Brief & Stretch)[];
}

const readSurroundings = callerRead<Surroundings>(`
  select
    array_to_json(array(
      select e.id from employees e
      where e.reporting_officer_id = any(array(select by_id from forwards where application_id = $id) || caller.id)
        and e.active and e.id <> caller.id and ${IN_SAME_OFFICE}
        and coalesce(e.joined_on <= $toDate::date, true) and coalesce(e.left_on >= $fromDate::date, true))) as "staffIds",
    array_to_json(array(${FROM_OWN_STAFF.map(colleaguesAwayAmong).join(' union all ')})) as "colleaguesAway",
    array_to_json(array(
      select ${jsonObject(stretchColumns)} from applications a ${briefJoins}
      where a.employee_id = $employeeId and a.kind = 'leave' and a.blocked_until is not null and a.id <> $id
        and ${READABLE})) as "otherLeave"
  from caller`);

/** Adds the whole absence, and how many would be away, to one that is pending or approved. */
export async function inFull(
  { database, now }: Context,
  caller: Caller,
  approval: Approval,
  policy: LeavePolicy,
): Promise<Approval> {
  const { application, applicant } = approval;
  const { id, employeeId, fromDate, toDate, status } = application;
  if (status !== 'pending' && status !== 'approved') return approval;
  const { office } = applicant;
  const values = { id, employeeId, fromDate, toDate, office, today: dateInIndia(now()) };
  const [{ staffIds, colleaguesAway, otherLeave }] = await readSurroundings(database, caller, values);
  const { on, count } = busiestDate(application, colleaguesAway);
  const staff = new Set([employeeId, ...staffIds, ...colleaguesAway.map((away) => away.employeeId)]);
  return {
    ...approval,
    absence:
      application.kind === 'leave' ? wholeAbsence(application, otherLeave, holidaysAt(policy, office)) : null,
    staffAway: { away: count + 1, on, of: staff.size },
  };
}

/** The caller's feed shows that it was once theirs. */
const readFate = callerRead<{ gone: Approvals['gone'] | null }>(`
  select (
    select json_build_object('movedTo', case when a.status <> 'deleted' then ${personWithId('a.approver_id')} end)
    from applications a
    where a.id = $id and a.employee_id <> caller.id and (a.status = 'deleted' or ${READABLE} is not true)
      and exists (select from changes where recipient_id = caller.id and application_id = $id)) as gone
  from caller`);

export async function whereItWent(
  { database }: Context,
  caller: Caller,
  id: string,
): Promise<Approvals['gone']> {
  const [{ gone }] = await readFate(database, caller, { id });
  return gone ?? undefined;
}

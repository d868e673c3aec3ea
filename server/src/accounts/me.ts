import { dateInIndia, type Me } from '@employee-records/core';
import type { Context } from '../context.js';
import { isoInstant, jsonObject } from '../database/json.js';
import { callerRead, type Caller } from './caller.js';
import { employeeJson, personWithId, reportingOfficerOf } from './employee.js';
import { applicantsTag, personnelTag } from './personnel-tag.js';

const countPending = (role: string, kind: string) =>
  `(select count(*) from applications where ${role} = caller.id and kind = '${kind}' and status = 'pending')`;

/** Whether Approvals has anything to show, also for someone who no longer has staff. */
const hasApprovals = `(
  exists (select from applications where approver_id = caller.id and status <> 'deleted')
  or exists (select from applications where decided_by = caller.id and decided_by <> approver_id and order_number is null)
  or exists (select from forwards where by_id = caller.id))`;

const CODES_SHOWN = 10;

const signInCodes = `array_to_json(array(
  select ${jsonObject({
    issuedAt: isoInstant('c.issued_at'),
    issuedBy: personWithId('c.issued_by'),
    usedAt: isoInstant('c.used_at'),
  })}
  from sign_in_codes c where c.employee_id = caller.id order by c.write_order desc limit ${CODES_SHOWN}))`;

const readProfile = callerRead<MeRow>(`
  select ${employeeJson('caller')} as employee, ${reportingOfficerOf('caller')} as "reportingOfficer",
    exists (select from employees where reporting_officer_id = caller.id and active and id <> caller.id)
      as "hasSubordinates", ${hasApprovals} as "hasApprovals",
    exists (select from clerks where employee_id = caller.id) as "isClerk", ${signInCodes} as "signInCodes",
    ${personnelTag} as "personnelTag", ${applicantsTag} as "applicantsTag",
    ${countPending('employee_id', 'leave')} as "pendingLeave",
    ${countPending('employee_id', 'tour')} as "pendingTours",
    ${countPending('approver_id', 'leave')} as "pendingLeaveApprovals",
    ${countPending('approver_id', 'tour')} as "pendingTourApprovals"
  from caller`);

type MeRow = Omit<Me, 'isOfficer' | 'today' | 'counts'> &
  Omit<Me['counts'], 'pendingApprovals'> & { hasSubordinates: boolean };

export async function readMe({ database, now }: Context, caller: Caller): Promise<Me> {
  const [row] = await readProfile(database, caller);
  const {
    hasSubordinates,
    pendingLeave,
    pendingTours,
    pendingLeaveApprovals,
    pendingTourApprovals,
    ...profile
  } = row;
  const pendingApprovals = pendingLeaveApprovals + pendingTourApprovals;
  return {
    ...profile,
    isOfficer: hasSubordinates || pendingApprovals > 0,
    today: dateInIndia(now()),
    counts: { pendingLeave, pendingTours, pendingApprovals, pendingLeaveApprovals, pendingTourApprovals },
  };
}

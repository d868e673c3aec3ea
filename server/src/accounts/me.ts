import { dateInIndia, type Me } from '@employee-records/core';
import type { Context } from '../context.js';
import { callerRead, type Caller } from './caller.js';
import { employeeJson, reportingOfficerOf } from './employee.js';
import { applicantsTag, personnelTag } from './personnel-tag.js';

const countPending = (role: string, kind: string) =>
  `(select count(*) from applications where ${role} = caller.id and kind = '${kind}' and status = 'pending')`;

const readProfile = callerRead<MeRow>(`
  select ${employeeJson('caller')} as employee, ${reportingOfficerOf('caller')} as "reportingOfficer",
    exists (select from employees where reporting_officer_id = caller.id and active and id <> caller.id)
      as "hasSubordinates",
    exists (select from clerks where employee_id = caller.id) as "isClerk",
    ${personnelTag} as "personnelTag", ${applicantsTag} as "applicantsTag",
    ${countPending('employee_id', 'leave')} as "pendingLeave",
    ${countPending('employee_id', 'tour')} as "pendingTours",
    ${countPending('approver_id', 'leave')} as "pendingLeaveApprovals",
    ${countPending('approver_id', 'tour')} as "pendingTourApprovals"
  from caller`);

type MeRow = Pick<Me, 'employee' | 'reportingOfficer' | 'isClerk' | 'personnelTag' | 'applicantsTag'> &
  Omit<Me['counts'], 'pendingApprovals'> & { hasSubordinates: boolean };

export async function readMe(context: Context, caller: Caller): Promise<Me> {
  const [row] = await readProfile(context.database, caller);
  const { employee, reportingOfficer, hasSubordinates, isClerk, personnelTag, applicantsTag, ...counts } =
    row;
  const pendingApprovals = counts.pendingLeaveApprovals + counts.pendingTourApprovals;
  return {
    employee,
    reportingOfficer,
    isOfficer: hasSubordinates || pendingApprovals > 0,
    isClerk,
    personnelTag,
    applicantsTag,
    today: dateInIndia(context.now()),
    counts: { ...counts, pendingApprovals },
  };
}

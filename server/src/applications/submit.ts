import { randomUUID } from 'node:crypto';
import {
  checkSubmission,
  dateInIndia,
  submit,
  type Application,
  type Booking,
  type LeaveSubmission,
  type LeaveType,
  type Person,
  type TourSubmission,
} from '@employee-records/core';
import { reportingOfficerOf } from '../accounts/employee.js';
import { balancesTouched, toBalance, type BalanceRow } from '../balances/balances.js';
import type { Context } from '../context.js';
import { briefJson } from './rows.js';
import { lockApplicant, readForWrite, write, type Actor } from './write.js';

export type SubmissionRequest = ({ kind: 'leave' } & LeaveSubmission) | ({ kind: 'tour' } & TourSubmission);

const readFacts = readForWrite(
  `${reportingOfficerOf('applicant')} as officer,
   t.name, t.allows_half_day as "allowsHalfDay", t.max_days_per_application as "maxDaysPerApplication",
   ${balancesTouched('$1', '$3', '$4::date', '$5::date')} as balances,
   (select coalesce(json_agg(json_build_object('brief', ${briefJson('a')},
       'blocks', json_build_object('fromDate', a.from_date, 'toDate', a.blocked_until))), '[]')
     from applications a
     where a.employee_id = $1 and a.blocked_until is not null
       and daterange(a.from_date, a.blocked_until, '[]') && daterange($4, greatest($4, $5), '[]')) as bookings`,
  `left join employees applicant on applicant.id = $1 left join leave_types t on t.code = $3`,
);

interface FactsRow extends Omit<LeaveType, 'code' | 'name'> {
  officer: Person | null;
  name: string | null;
  balances: BalanceRow[];
  bookings: Booking[];
}

/** Submits a request whose fields have passed their schema. Throws `Refused` for the first rule it breaks. */
export function submitApplication(
  context: Context,
  actor: Actor,
  request: SubmissionRequest,
): Promise<Application> {
  const isLeave = request.kind === 'leave';
  return write<FactsRow>(context, actor, {
    request,
    lock: [lockApplicant, [actor.employeeId]],
    read: [readFacts, [isLeave ? request.leaveTypeCode : null, request.fromDate, request.toDate]],
    decide(row, now) {
      const { officer, name, balances, bookings } = row;
      const refusal = checkSubmission(request, {
        today: dateInIndia(now),
        hasOfficer: officer !== null,
        bookings,
        leave: isLeave ? { type: name === null ? null : row, balances: balances.map(toBalance) } : undefined,
      });
      // The checks have passed only if the officer and the type exist.
      return (
        refusal ??
        submit(isLeave ? { ...request, leaveTypeName: name as string } : request, {
          id: randomUUID(),
          employeeId: actor.employeeId,
          approver: officer as Person,
          now,
        })
      );
    },
  });
}
